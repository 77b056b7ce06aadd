import { readSettings, startDevServer } from '@sbm/dev';
import type { TestProject } from 'vitest/node';
import { createDatabase } from './databases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates one database, which each test file then clones. */
export default async function prepareTemplate(project: TestProject): Promise<() => Promise<void>> {
  const template = await createDatabase();
  const server = await startDevServer(readSettings({ DATABASE_URL: template.url, PORT: '0' }));
  await server.stop();
  project.provide('templateDatabase', template.name);
  return () => template.drop();
}
