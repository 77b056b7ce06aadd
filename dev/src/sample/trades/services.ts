import type { Industry } from '@sbm/contract';

export type ServiceSize = 'routine' | 'repair' | 'small' | 'big';

type Service = [name: string, dollars: number];

function menu(...[routine, repair, small, big]: [Service, Service, Service, Service]): Menu {
  return { routine, repair, small, big };
}

type Menu = Record<ServiceSize, Service>;

const yard = menu(
  ['Mow and edge', 55],
  ['Storm cleanup', 120],
  ['Hedge trimming', 140],
  ['New sod and beds', 2600],
);
const repairs = menu(
  ['Upkeep visit', 120],
  ['Door frame repair', 240],
  ['Drywall patch', 160],
  ['Deck rebuild', 6800],
);

const MENUS: Partial<Record<Industry, Menu>> = {
  plumbing: menu(
    ['Drain maintenance', 129],
    ['Leak repair', 285],
    ['Disposal install', 340],
    ['Tankless water heater', 3600],
  ),
  hvac: menu(
    ['Filter and coil service', 119],
    ['AC repair', 320],
    ['Thermostat install', 180],
    ['Heat pump install', 9400],
  ),
  electrical: menu(
    ['Safety check', 110],
    ['Outlet repair', 210],
    ['Ceiling fan install', 190],
    ['Panel upgrade', 2900],
  ),
  appliance_repair: menu(
    ['Ice machine service', 115],
    ['Fridge repair', 290],
    ['Oven igniter', 210],
    ['Washer bearings', 520],
  ),
  roofing: menu(
    ['Gutter clearing', 140],
    ['Shingle repair', 420],
    ['Skylight reseal', 380],
    ['Garage reroof', 4800],
  ),
  pest_control: menu(
    ['Perimeter treatment', 89],
    ['Wasp removal', 175],
    ['Ant treatment', 140],
    ['Termite treatment', 1350],
  ),
  pool_service: menu(
    ['Pool cleaning', 60],
    ['Pump repair', 310],
    ['Filter clean', 110],
    ['Saltwater conversion', 2100],
  ),
  painting: menu(
    ['Touch-ups', 120],
    ['Hallway repaint', 360],
    ['Front door refinish', 280],
    ['Exterior painting', 6200],
  ),
  moving: menu(
    ['Delivery run', 150],
    ['Same-day move', 480],
    ['Packing', 260],
    ['Three-bedroom move', 1650],
  ),
  cleaning: menu(
    ['Regular clean', 125],
    ['Same-day clean', 165],
    ['Inside windows', 90],
    ['Deep clean', 340],
  ),
  healthcare: menu(
    ['Follow-up', 90],
    ['Same-day visit', 120],
    ['Checkup', 110],
    ['Full assessment', 260],
  ),
  handyman: repairs,
  general_contracting: repairs,
  lawn_care: yard,
  landscaping: yard,
  tree_care: yard,
};

const GENERAL = menu(
  ['Regular visit', 95],
  ['Rush job', 190],
  ['Consultation', 140],
  ['Full-day project', 760],
);

export function servicesOf(industry: Industry): Menu {
  return MENUS[industry] ?? GENERAL;
}
