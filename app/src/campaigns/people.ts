import { formatCount } from '@sbm/contract';

export function formatPeople(count: number): string {
  return formatCount(count, 'person', 'people');
}
