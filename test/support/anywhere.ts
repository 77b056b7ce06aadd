// The helpers that need no Vitest, for journeys and the benchmark.
export * from './audience.ts';
export * from './calling.ts';
export * from './billing.ts';
export * from './client.ts';
export * from './databases.ts';
export * from './processes.ts';
export * from './socket.ts';
export * from './team.ts';
export * from './workbook.ts';
