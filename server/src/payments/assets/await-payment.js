setInterval(async () => {
  const answer = await fetch(`${location.pathname}/data`).catch(() => null);
  if (answer?.ok && !(await answer.json()).isAtProvider) location.reload();
}, 2000);
