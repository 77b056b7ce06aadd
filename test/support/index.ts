export * from './anywhere.ts';
export { daysAhead, makeOneOfEverything, PIXEL } from './everything.ts';
export { createOffice } from './office.ts';
export type { CarrierText, Script } from './scripted-carrier.ts';
export { startTestServer, type TestServer } from './test-server.ts';
