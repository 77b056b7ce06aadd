import type { ColumnMeaning } from '@sbm/contract';
import type { Fact } from './facts.ts';
import { cleanText } from './rows.ts';
import { unescapeValue, valueParts, type Property } from './vcard.ts';

/** A list gives the meaning of each part of the value. */
const MEANINGS: Record<string, ColumnMeaning | ColumnMeaning[]> = {
  FN: 'name',
  N: ['lastName', 'firstName', 'middleName'],
  ORG: ['company'],
  TEL: 'otherPhone',
  EMAIL: 'email',
  ADR: ['street2', 'street2', 'street', 'city', 'state', 'zip', 'country'],
  CATEGORIES: 'tags',
  NOTE: 'notes',
};

const NOT_A_LABEL =
  /\b(TYPE=|(VALUE|CHARSET|ENCODING|PID)=[^;,]*|VOICE|QUOTED-PRINTABLE|X-CUSTOM|X-)|=\w+/g;

function phoneLabel({ group, parameters }: Property, ownLabels: Map<string, string>): string {
  const label = `${ownLabels.get(group) ?? ''} ${parameters.replace(NOT_A_LABEL, '')}`;
  return label.toLowerCase().replace(/[^\p{L}\p{N}'’]+/gu, ' ');
}

export function cardFacts(card: Property[]): Fact[] {
  const labels = card.filter(({ name, group }) => name === 'X-ABLABEL' && group);
  const ownLabels = new Map(labels.map(({ group, value }) => [group, value]));
  const facts: Fact[] = [];
  function add(meaning: ColumnMeaning, text: string | undefined, group: string): void {
    const value = text && cleanText(text);
    if (value) facts.push({ meaning, value, header: meaning, group });
  }

  for (const [index, property] of card.entries()) {
    const [meaning, group] = [MEANINGS[property.name], String(index)];
    if (Array.isArray(meaning)) {
      const parts = valueParts(property.value);
      meaning.forEach((partMeaning, part) => add(partMeaning, parts[part], group));
    } else if (meaning) add(meaning, unescapeValue(property.value), group);
    if (property.name === 'TEL') add('phoneLabel', phoneLabel(property, ownLabels), group);
  }
  return facts;
}
