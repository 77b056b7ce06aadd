import type { RouteInput } from '@sbm/contract';
import type { Colleague } from './colleagues.ts';
import type { Customer } from './customers.ts';
import type { ServiceSize } from './trades/services.ts';

interface Extras extends Pick<RouteInput<'createJob'>, 'repeat'> {
  notes?: string;
  is?: 'confirmed' | 'cancelled';
}

/** `day` counts from today. */
export type Booking = [
  day: number,
  hours: string,
  Customer,
  ServiceSize,
  Colleague | null,
  Extras?,
];

const [LUIS, TASHA, OWEN] = ['Luis Ortega', 'Tasha Greene', 'Owen Brandt'] as const;
const weekly: Extras = { repeat: { unit: 'week' } };
const fortnightly: Extras = { repeat: { unit: 'week', every: 2 } };
const monthly: Extras = { repeat: { unit: 'month' } };

/** `week.idOf('job urgent')` is the id of the job called `urgent`. */
export const BOOKINGS = {
  weekly: [-7, '14:00-15:00', 'Linh Nguyen', 'routine', TASHA, weekly],
  urgent: [-6, '10:30-12:00', 'Maria Alvarez', 'repair', LUIS],
  market: [-5, '08:00-09:00', 'Pat O’Neill', 'routine', OWEN, weekly],
  invoiced: [-5, '13:00-15:00', 'Grace Okafor', 'small', LUIS],
  followedUp: [-4, '09:00-14:00', 'Aisha Coleman', 'big', TASHA],
  fortnightly: [-3, '10:00-11:00', 'Carlos Mendoza', 'routine', LUIS, fortnightly],
  unfinished: [-3, '13:30-15:00', 'Walter Jennings', 'repair', OWEN],
  arriving: [-2, '10:00-11:30', 'Helen Prescott', 'small', LUIS],
  yesterday: [-1, '09:00-10:30', 'Ben Sorensen', 'repair', TASHA],
  lateYesterday: [-1, '14:00-15:30', 'Renée Dubois', 'small', OWEN],

  firstToday: [0, '08:00-09:30', 'Carlos Mendoza', 'small', LUIS, { is: 'confirmed' }],
  longToday: [0, '09:00-13:00', 'Grace Okafor', 'big', OWEN, { notes: 'Put PO 4471 on the bill.' }],
  morning: [0, '09:00-10:30', 'Pat O’Neill', 'repair', TASHA, { is: 'confirmed' }],
  noon: [0, '11:00-12:00', 'Maria Alvarez', 'routine', LUIS, { notes: 'Follows up last week.' }],
  unassigned: [0, '13:00-14:30', 'Renée Dubois', 'repair', null],
  lastToday: [0, '17:00-18:30', 'Helen Prescott', 'repair', LUIS, { notes: 'Text, don’t call.' }],
  ownersToday: [0, '15:30-17:30', 'Aisha Coleman', 'small', 'the owner'],

  tomorrow: [1, '08:30-10:00', 'Ben Sorensen', 'small', TASHA, { is: 'confirmed' }],
  overlapped: [1, '10:00-12:00', 'Walter Jennings', 'small', OWEN, { notes: 'Landline: call.' }],
  overlapping: [1, '11:00-12:30', 'Linh Nguyen', 'repair', OWEN],
  ownersTomorrow: [1, '13:00-14:00', 'Grace Okafor', 'routine', 'the owner'],
  big: [2, '09:00-15:00', 'Maria Alvarez', 'big', LUIS],
  cancelled: [3, '10:00-11:30', 'Daniel Kim', 'small', TASHA, { is: 'cancelled' }],
  waiting: [3, '14:00-15:00', 'Aisha Coleman', 'routine', null],
  monthly: [4, '09:30-10:30', 'Helen Prescott', 'routine', LUIS, monthly],
  later: [5, '11:00-12:30', 'Renée Dubois', 'small', OWEN],
  rebooked: [6, '14:00-15:30', 'Daniel Kim', 'small', TASHA],
} satisfies Record<string, Booking>;
