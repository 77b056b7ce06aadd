import { registerCustomProtocol, tokenize } from 'linkifyjs';

registerCustomProtocol('tel', true);

const OPENS_SAFELY = /^(https?:\/\/|mailto:|tel:\+?[\d().-]+$)/i;

export interface Piece {
  text: string;
  href?: string;
}

/** Cuts a text at its links. Strangers write these, so only web, mail and phone links open. */
export function splitAtLinks(body: string): Piece[] {
  return tokenize(body).map((token) => {
    const href = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), href: OPENS_SAFELY.test(href) ? href : undefined };
  });
}
