import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { formatTime, travellerName } from '@sbm/contract';
import { html } from 'hono/html';
import type { Tx } from '../database/tx.ts';
import { notice, type PageContent } from '../pages/frame.ts';
import type { Link } from '../pages/links.ts';
import type { CustomerPage } from '../pages/serve.ts';
import { members } from '../team/members.ts';
import { findLiveSession, TRACKING_PAGE, type LiveSession } from './sessions.ts';

export interface MapTiles {
  /** With `{z}`, `{x}` and `{y}` in it. Its host sees each viewer's IP address and the area shown. */
  url: string;
  /** What the tiles' licence asks to be shown on the map. */
  credit: string;
}

/** Spans of time are in milliseconds from now, since the customer's clock may be wrong. */
interface Progress {
  endsIn: number;
  point: { lat: number; lng: number; time: string; age: number } | null;
}

const ASSETS = `/c/assets/${TRACKING_PAGE}`;
const LEAFLET = new URL('.', pathToFileURL(createRequire(import.meta.url).resolve('leaflet')));
const ENDED = notice(
  'Tracking ended',
  'This location is no longer shared. Questions? Text or call us.',
);

function progressOf({ now, business }: Tx, session: LiveSession | undefined): Progress {
  if (!session) return { endsIn: 0, point: null };
  const { lastLat: lat, lastLng: lng, lastAt, expiresAt } = session;
  const endsIn = Date.parse(expiresAt) - Date.parse(now);
  if (lat === null || lng === null || !lastAt) return { endsIn, point: null };
  const age = Date.parse(now) - Date.parse(lastAt);
  return { endsIn, point: { lat, lng, age, time: formatTime(lastAt, business.timeZone) } };
}

async function show(tx: Tx, { subjectId }: Link, tiles: MapTiles): Promise<PageContent> {
  const session = await findLiveSession(tx, subjectId);
  if (!session) return ENDED;
  const progress = progressOf(tx, session);
  const title = `${travellerName(await members.get(tx, session.memberId))} is on the way`;
  return {
    title,
    head: html`<link rel="stylesheet" href="${ASSETS}/leaflet.css" />
      <link rel="stylesheet" href="${ASSETS}/track.css" />
      <script src="${ASSETS}/track.js" type="module"></script>
      <script src="${ASSETS}/leaflet.js" defer></script>
      <script src="${ASSETS}/map.js" type="module"></script>`,
    body: html`<div>
        <h1>${title}</h1>
        <p id="freshness" class="muted" data-progress="${JSON.stringify(progress)}">
          ${progress.point && `Location as of ${progress.point.time}`}
        </p>
      </div>
      <figure hidden>
        <div id="map" role="region" aria-label="Map" data-tiles="${tiles.url}"></div>
        <figcaption class="muted">
          <span id="no-tiles" hidden>The street map could not be loaded.</span>
          <span id="credit">${tiles.credit}</span>
        </figcaption>
      </figure>
      <template id="ended">${ENDED.body}</template>`,
  };
}

export function trackingPage(tiles: MapTiles): CustomerPage {
  return {
    name: TRACKING_PAGE,
    assets: [new URL('assets/', import.meta.url), LEAFLET],
    pictureOrigin: /^https?:\/\/[^/]+/.exec(tiles.url)?.[0].replace(/[^/]*{s}[^.]*/, '*'),
    show: (tx, link) => show(tx, link, tiles),
    data: async (tx, { subjectId }) => progressOf(tx, await findLiveSession(tx, subjectId)),
  };
}
