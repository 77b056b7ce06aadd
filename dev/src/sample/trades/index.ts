import type { Industry } from '@sbm/contract';
import { cleaning } from './cleaning.ts';
import { clinic } from './clinic.ts';
import { general } from './general.ts';
import * as home from './home.ts';
import { lawn } from './lawn.ts';
import type { Trade } from './trade.ts';

const TRADES: Partial<Record<Industry, Trade>> = {
  plumbing: home.plumbing,
  hvac: home.hvac,
  electrical: home.electrical,
  appliance_repair: home.appliances,
  roofing: home.roofing,
  pest_control: home.pests,
  pool_service: home.pools,
  painting: home.painting,
  handyman: home.repairs,
  general_contracting: home.repairs,
  lawn_care: lawn,
  landscaping: lawn,
  tree_care: lawn,
  cleaning,
  healthcare: clinic,
};

export function tradeOf(industry: Industry): Trade {
  return TRADES[industry] ?? general;
}
