import type { ReactNode } from 'react';
import { Button, Notice } from '@/ui';

const MOST_NAMED = 5;

/** Phones and word processors put these in unasked. */
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '…': '...',
  '\u00A0': ' ',
  '\u202F': ' ',
};

export interface EditedText {
  template: string;
  onChange: (template: string) => void;
}

/** Says why a short text takes several segments, and mends it where punctuation is the cause. */
export function CostNote({
  characters,
  template,
  onChange,
}: EditedText & { characters: string[] }): ReactNode {
  const plain = [...template].map((character) => PLAIN_FORMS[character] ?? character).join('');
  const names = new Set(characters.map((one) => (PLAIN_FORMS[one] ? 'curly punctuation' : one)));
  const named = [...names].slice(0, MOST_NAMED).join(', ');
  return (
    <Notice message={`With ${named} in it, a segment holds 70 characters instead of 160.`}>
      {plain !== template && (
        <Button
          compact
          variant="quiet"
          label="Use plain punctuation"
          onPress={() => onChange(plain)}
        />
      )}
    </Notice>
  );
}
