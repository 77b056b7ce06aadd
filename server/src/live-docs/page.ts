import {
  customerBlocks,
  describeProgress,
  formatAppointment,
  NOTHING_SHARED_YET,
  type CustomerBlock,
} from '@sbm/contract';
import { html } from 'hono/html';
import { notFound } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import { readMedia } from '../media/media.ts';
import type { Html } from '../pages/frame.ts';
import { linkUrl, type Link } from '../pages/links.ts';
import type { CustomerPage } from '../pages/serve.ts';
import { jobs } from '../schedule/tables.ts';
import { DOC_PAGE, liveDocs } from './docs.ts';

const HEAD = html`<link rel="stylesheet" href="/c/assets/${DOC_PAGE}/doc.css" />
  <script type="module" src="/c/assets/${DOC_PAGE}/doc.js"></script>`;

function drawBlock({ kind, text, checked, mediaId }: CustomerBlock, link: Link): Html {
  if (kind === 'text') return html`<p class="words">${text}</p>`;
  if (kind === 'photo') {
    return html`<figure>
      <img src="${linkUrl('', link)}/files/${mediaId}" alt="Photo from the visit" />
      <figcaption class="muted">${text}</figcaption>
    </figure>`;
  }
  return html`<p class="item ${checked ? 'done' : ''}">
    <span class="box" role="img" aria-label="${checked ? 'Done' : 'Not done yet'}"></span>
    <span class="words">${text}</span>
  </p>`;
}

async function drawDoc(tx: Tx, link: Link): Promise<{ title: string; content: Html }> {
  const { service, start } = await jobs.get(tx, link.subjectId);
  const blocks = customerBlocks((await liveDocs.get(tx, link.subjectId)).content.blocks);
  const progress = describeProgress(blocks);
  const content = html`<header>
      <h1>${service}</h1>
      <p class="muted">${formatAppointment(start, tx.business.timeZone)}</p>
      ${progress && html`<strong>${progress}</strong>`}
    </header>
    ${blocks.map((block) => drawBlock(block, link))}
    ${blocks.length === 0 && html`<p class="muted">${NOTHING_SHARED_YET}</p>`}`;
  return { title: service, content };
}

export const docPage: CustomerPage = {
  name: DOC_PAGE,
  assets: [new URL('assets/', import.meta.url)],
  async show(tx, link) {
    const { title, content } = await drawDoc(tx, link);
    const body = html`<article>${content}</article>
      <p id="connection" class="muted" role="status">This page updates by itself.</p>`;
    return { title, head: HEAD, body };
  },
  async data(tx, link) {
    const { content } = await drawDoc(tx, link);
    return { html: (await content).toString() };
  },
  async file(tx, { subjectId }, id) {
    const shown = customerBlocks((await liveDocs.get(tx, subjectId)).content.blocks);
    if (!shown.some(({ mediaId }) => mediaId === id)) throw notFound('file');
    return readMedia(tx, id);
  },
};
