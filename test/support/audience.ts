import { newPhone, type Team } from './team.ts';

/** Imports so many contacts, and answers with their numbers in the order a campaign texts them. */
export async function addAudience({ owner }: Team, size: number): Promise<string[]> {
  const phones = Array.from({ length: size }, newPhone);
  const rows = phones.map((phone, index) => `Sam ${String(index).padStart(5, '0')},${phone}`);
  await owner.call('importContacts', { file: ['Name,Phone', ...rows].join('\n') });
  return phones;
}
