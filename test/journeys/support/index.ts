export { expect } from '@playwright/test';
export * from '../../support/anywhere.ts';
export * from './accessibility.ts';
export * from './clock.ts';
export * from './controls.ts';
export * from './fixtures.ts';
export * from './paying.ts';
export * from './texting.ts';
