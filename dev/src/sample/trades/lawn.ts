import { general } from './general.ts';
import type { Trade } from './trade.ts';

export const lawn: Trade = {
  openers: ['Need a quote for weekly mowing', 'Can you haul off some branches?'],
  tags: { ...general.tags, regular: 'Weekly' },
  threads: {
    ...general.threads,
    urgent: [
      'Last night’s storm dropped a big limb across our driveway. Can anyone come today?',
      'Morning Maria. Is it clear of the power lines? If so, Luis can be there by 10 with the trailer.',
      'Nowhere near them. 10 is great',
      'You’re booked. It’s $120 to cut it up and haul it off.',
      'You’re lifesavers, thank you',
    ],
    estimate: [
      'Hi, you do the Alvarez yard next door. What would new sod and beds in front cost?',
      'Hi Tom. For a lot that size, $2,400 to $3,000 with edging and mulch. I can measure next time we’re on your street.',
      'Please do. No need to knock',
      'Will do. I’ll text you the firm price after.',
    ],
    arriving: [
      'Hi Helen, Luis here. You’re next on our route, about 20 minutes.',
      ['Side gate is unlocked and the dog is in', 'Please go easy around the new roses'],
      'We’ll trim those by hand, and latch the gate when we go.',
    ],
    answeredLead: [
      'How much to mow a quarter acre every other week?',
      '$55 a visit, with edging and blowing. What’s the address? I’ll see which route it’s on.',
      '932 Bluebell Ave, the corner lot',
    ],
    landline: ['Hi Mr. Jennings, Owen here. Your mulch is in. Is the driveway OK for the pile?'],
    followUp: [
      'Hi Aisha, it’s Tasha. How is the new sod taking?',
      'Mostly great, but one strip by the sidewalk is going yellow. More water?',
    ],
    question: ['Can the crew do the hedges too next visit? The HOA sent me a letter 🙄'],
    newLead: [
      [
        'Just bought a house and the backyard is knee high. Do you do cleanups?',
        'This is Joanne at 27 Foxglove Ct',
      ],
    ],
    newestLead: ['What would you charge to trim two oaks back from the roof?'],
  },
};
