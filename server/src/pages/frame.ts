import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { formatPhone, type Business } from '@sbm/contract';
import { html, raw } from 'hono/html';

/** Whatever is put into an `html` template is escaped. */
export type Html = ReturnType<typeof html>;

export interface PageContent {
  title: string;
  body: Html;
  /** Scripts and styles of its own. */
  head?: Html;
}

const CSS = readFileSync(new URL('frame.css', import.meta.url), 'utf8');
// In the page itself, so that one bar of signal needs one request.
const STYLE = raw(`<style>${CSS}</style>`);
const STYLE_HASH = createHash('sha256').update(CSS).digest('base64');

export function contentPolicy(pictureOrigin = ''): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    "connect-src 'self'",
    `style-src 'self' 'sha256-${STYLE_HASH}'`,
    `img-src 'self' data: ${pictureOrigin}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function masthead({ name, phoneNumber }: Business): Html {
  return html`<header>
    <strong>${name}</strong>
    ${phoneNumber && html`<a href="tel:${phoneNumber}">${formatPhone(phoneNumber)}</a>`}
  </header>`;
}

export async function drawPage(page: PageContent, business?: Business): Promise<string> {
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title}${business && ` · ${business.name}`}</title>
        <link rel="icon" href="data:," />
        ${STYLE} ${page.head}
      </head>
      <body>
        ${business && masthead(business)}
        <main>${page.body}</main>
      </body>
    </html>`;
  return document.toString();
}

/** A page that only has something to say. */
export function notice(title: string, words: string): PageContent {
  return {
    title,
    body: html`<h1>${title}</h1>
      <p class="muted">${words}</p>`,
  };
}

/** The page's one button. It posts to the page's own address. */
export function button(label: string): Html {
  return html`<form method="post"><button>${label}</button></form>`;
}
