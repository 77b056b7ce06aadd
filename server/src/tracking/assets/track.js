// Keeps the page's words true. It does not wait for the map, which a weak signal may never bring.
const ASK_EVERY = 4000;
const PATIENCE = 15_000;
const MINUTE = 60_000;
const STALE_MINUTES = 2;
const NO_BREAK_SPACE = '\u00a0';

const freshness = document.getElementById('freshness');
let progress = JSON.parse(freshness.dataset.progress);
let heardAt = Date.now();
let onPoint;

export function followPoint(listener) {
  onPoint = listener;
  if (progress.point && freshness.isConnected) listener(progress.point);
}

function describeAge(minutes) {
  if (minutes < 1) return 'just now';
  return new Intl.RelativeTimeFormat('en').format(-minutes, 'minute');
}

function end() {
  document.querySelector('main').replaceChildren(document.getElementById('ended').content);
  document.title = document.querySelector('h1').textContent;
}

function draw() {
  if (!freshness.isConnected) return;
  const { point, endsIn } = progress;
  const sinceHeard = Date.now() - heardAt;
  if (sinceHeard >= endsIn) return end();
  const minutes = point ? Math.floor((point.age + sinceHeard) / MINUTE) : 0;
  freshness.classList.toggle('stale', minutes >= STALE_MINUTES);
  freshness.textContent = point
    ? `Location as of ${point.time}, ${describeAge(minutes).replaceAll(' ', NO_BREAK_SPACE)}`
    : 'The map will appear here as soon as their phone finds its location.';
}

async function ask() {
  const answer = await fetch(`${location.pathname}/data`, {
    signal: AbortSignal.timeout(PATIENCE),
  });
  if (answer.status === 404) return end();
  if (!answer.ok) return;
  progress = await answer.json();
  heardAt = Date.now();
  if (progress.point) onPoint?.(progress.point);
}

async function keepAsking() {
  // With no answer, the last point stays and its age keeps growing.
  if (!document.hidden) await ask().catch(() => {});
  draw();
  if (freshness.isConnected) setTimeout(keepAsking, ASK_EVERY);
}

draw();
setInterval(draw, ASK_EVERY);
setTimeout(keepAsking, ASK_EVERY);
