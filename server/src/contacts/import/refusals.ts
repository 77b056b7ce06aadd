import { formatCount, importLimits } from '@sbm/contract';
import { Refusal } from '../../core/refusal.ts';

export function unreadable(message: string): Refusal {
  return new Refusal(400, 'unreadable_file', message, { field: 'file' });
}

export function wrongKind(kind: string): Refusal {
  return unreadable(`This file is ${kind}. Choose a CSV, Excel (.xlsx) or vCard (.vcf) file.`);
}

export function undecodable(message: string): Refusal {
  return new Refusal(400, 'wrong_encoding', message, { field: 'encoding' });
}

export function tooLarge(problem: string): Refusal {
  const message = `This file ${problem}. Split it into smaller files and import each.`;
  return new Refusal(413, 'too_large', message, { field: 'file' });
}

export function tooManyRows(noun = 'row'): Refusal {
  return tooLarge(`has more than ${formatCount(importLimits.rows, noun)}`);
}
