import { general } from './general.ts';
import type { Trade } from './trade.ts';

export const cleaning: Trade = {
  openers: ['Need a quote for a deep clean', 'Any openings this week?'],
  tags: { ...general.tags, regular: 'Every 2 weeks' },
  threads: {
    ...general.threads,
    urgent: [
      'My in-laws just announced they land tonight. Any chance of a clean today?',
      'We’ve got you, Maria. Luis and Tasha are free at 1. Kitchen, baths and the guest room?',
      'Yes, and the oven if there’s time',
      'Booked for 1:00. It’s $165 with the oven.',
      'You’re lifesavers, thank you',
    ],
    estimate: [
      'Hi, Maria Alvarez gave me your number. What’s a move-out clean for a 3 bed, 2 bath?',
      'Hi Tom. $340 if it’s empty, with the inside of the fridge, oven and cabinets. Carpets are $90 more.',
      'Sounds fair. I’ll text when I have the closing date',
      'Perfect. Three days’ notice is plenty.',
    ],
    arriving: [
      'Hi Helen, Luis here. We’ll be with you in about 20 minutes.',
      ['I’m out, key is in the lockbox', 'Skip the office today, the cat is shut in there'],
      'Will do. We’ll lock up when we leave.',
    ],
    answeredLead: [
      'How much for a 2 bedroom apartment every other week?',
      '$125 a visit, after a first deep clean at $210. We bring all the supplies. Any pets?',
      'One small dog. Let me check with my roommate',
    ],
    followUp: [
      'Hi Aisha, it’s Tasha. How did the house look when you got home?',
      'Wonderful! Could you use something unscented on the floors next time?',
    ],
    question: ['Can you add the inside windows to my next clean?'],
    newLead: [
      [
        'We just finished a remodel and there’s dust everywhere. Do you do that?',
        'About 1,800 sq ft',
      ],
    ],
    newestLead: ['Do you do same-day turnovers for short-term rentals?'],
  },
};
