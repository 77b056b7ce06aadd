import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';

/** Plain text in which web addresses open. */
export function LinkedText({ children }: { children: string }): ReactNode {
  return tokenize(children).map((token, index) => {
    const href = token.isLink ? token.toHref('https') : '';
    if (!/^https?:\/\//i.test(href)) return token.toString();
    return (
      <a key={index} href={href} target="_blank" rel="noreferrer">
        {token.toString()}
      </a>
    );
  });
}
