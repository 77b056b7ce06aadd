const ASK_EVERY = 1500;
const PATIENCE = 15_000;

const doc = document.querySelector('article');
const connection = document.querySelector('#connection');
const LIVE = connection.textContent;
const OFFLINE = 'No connection. This page will catch up by itself.';
let lastHtml;

/** Leaves in place what has not changed, so photos do not load again and a selection stays. */
function show(html) {
  const template = Object.assign(document.createElement('template'), { innerHTML: html });
  const unused = new Set(doc.children);
  const wanted = [...template.content.children].map((fresh) => {
    const same = [...unused].find((old) => old.isEqualNode(fresh));
    unused.delete(same);
    return same ?? fresh;
  });
  for (const old of unused) old.remove();
  for (const [place, part] of wanted.entries()) {
    if (doc.children[place] !== part) doc.insertBefore(part, doc.children[place] ?? null);
  }
}

async function refresh() {
  const signal = AbortSignal.timeout(PATIENCE);
  const response = await fetch(`${location.pathname}/data`, { signal });
  // The link was withdrawn, and the server has the page that says so.
  if (response.status === 404) return location.reload();
  const { html } = await response.json();
  if (html !== lastHtml) show((lastHtml = html));
}

async function follow() {
  if (!document.hidden) {
    const state = await refresh().then(
      () => LIVE,
      () => OFFLINE,
    );
    if (connection.textContent !== state) connection.textContent = state;
  }
  setTimeout(follow, ASK_EVERY);
}

setTimeout(follow, ASK_EVERY);
