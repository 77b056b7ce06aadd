setInterval(async () => {
  const answer = await fetch(`${location.pathname}/data`);
  if ((await answer.json()).status === 'paid') location.reload();
}, 2000);
