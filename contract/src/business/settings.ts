import * as z from 'zod';
import type { Business } from './business.ts';

/** Something that owners set for the whole business. Each feature declares its own. */
export interface Setting<Name extends string = string, Value = unknown> {
  name: Name;
  shape: z.ZodType<Value, Value>;
  initial: Value;
}

export function defineSetting<const Name extends string, Value>(
  setting: Setting<Name, Value>,
): Setting<Name, Value> {
  return setting;
}

export function readSetting<Value>(business: Business, setting: Setting<string, Value>): Value {
  const stored = business.settings[setting.name];
  return stored === undefined ? setting.initial : (stored as Value);
}

/** A new owner's list of things to set up, until it is finished or skipped. */
export const showsFirstSteps = defineSetting<'showsFirstSteps', boolean>({
  name: 'showsFirstSteps',
  shape: z.boolean(),
  initial: true,
});
