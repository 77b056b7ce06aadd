import { general } from './general.ts';
import type { Trade } from './trade.ts';

export const clinic: Trade = {
  openers: ['Are you taking new patients?', 'I need to move my appointment'],
  tags: { regular: 'Checkup due', referred: 'Referral', billed: 'Self-pay', flexible: 'Waitlist' },
  threads: {
    ...general.threads,
    urgent: [
      'Is there any way my son can be seen today? He was up all night',
      'We can see him at 10:30, Maria. If he gets worse before then, call us, or 911 in an emergency.',
      '10:30 works. Anything to bring?',
      'Just his insurance card and a list of anything he takes.',
      'Thank you so much',
    ],
    estimate: [
      'Hi, I was referred to you and I’d like to set up a first visit',
      'Welcome, Tom. A first visit takes 45 minutes. We’ll book it as soon as the referral reaches us.',
      'They said they’d fax it this week',
      'Great. We’ll text you when it’s here.',
    ],
    paperwork: [
      'Could I get an itemized receipt for last month’s visit? It’s for my HSA.',
      'Of course, Grace. It’s in your patient portal now, under Billing.',
      'Found it, thanks',
    ],
    turnedAway: [
      'Do you take walk-ins in the evening?',
      'Sorry, we’re by appointment and close at 5. The urgent care on Main St is open until 9.',
      'OK, thanks for the quick answer',
    ],
    arriving: [
      'Hi Helen, Luis at the front desk. We’re running about 15 minutes behind this morning.',
      ['Thanks for letting me know', 'I’ll wait in the car, can you text when you’re ready?'],
      'We’re ready for you now. Come on in.',
    ],
    answeredLead: [
      'How much is a visit without insurance?',
      'A first visit is $140 and later ones are $90. Would you like a morning or an afternoon?',
      'Afternoon. Let me check my shifts and get back to you',
    ],
    followUp: [
      'Hi Aisha, it’s Tasha. The form you dropped off is signed and waiting at the front desk.',
      'Thank you! Can my husband pick it up for me?',
    ],
    question: ['My insurance changed this month. Do you need the new card before my visit?'],
    newLead: [
      ['Hi, we just moved here. Are you taking new patients?', 'It would be me and two kids'],
    ],
    newestLead: ['How soon is your next opening?'],
  },
};
