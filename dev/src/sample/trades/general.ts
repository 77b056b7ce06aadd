import type { Trade } from './trade.ts';

/** Fits any business that works by appointment. */
export const general: Trade = {
  openers: ['Can I get a quote?', 'Any openings this week?'],
  tags: {
    regular: 'Regular',
    referred: 'Referral',
    billed: 'Commercial',
    flexible: 'Short notice',
  },
  threads: {
    urgent: [
      'Our date got moved up and I’m in a bind. Any chance you can fit me in today?',
      'Morning Maria. We had a cancellation, so Luis is free at 10:30. Shall I hold it?',
      'Yes please!',
      'It’s yours. See you at 10:30.',
      'You’re lifesavers, thank you',
    ],
    estimate: [
      'Hi, Maria Alvarez gave me your number. Could you price a job for next month?',
      'Glad to, Tom. It takes about 20 minutes to go through, at no charge. Is a call at 3 OK?',
      '3:30 would be better',
      '3:30 it is. You’ll have the price in writing the same day.',
    ],
    paperwork: [
      'Could you resend last month’s invoice? Our bookkeeper needs PO 4471 on it.',
      'Done, Grace. It’s in your e-mail with the PO number at the top.',
      'Got it, thanks. It goes in this week’s check run.',
    ],
    turnedAway: [
      'Do you come out to Millbrook? About an hour north',
      'Sorry, that’s past where we go. We stay within 30 miles so we can be on time.',
      'No problem, thanks for the quick answer',
    ],
    moved: [
      'Something came up at work. Can we push my appointment to next week?',
      'Of course, Daniel. Next week I have Tuesday at 9 or Thursday at 2.',
      'Thursday at 2',
      'You’re down for Thursday of next week at 2:00 PM.',
      '👍',
    ],
    arriving: [
      'Hi Helen, this is Luis. I’m on my way, about 20 minutes out.',
      ['Thanks Luis. Gate code is 4418', 'The dog is loud but friendly'],
      'Good to know! See you shortly.',
    ],
    answeredLead: [
      'Are you taking new customers? What do you charge?',
      'We are. Most work is $95 an hour, and we agree on the total before we start. What do you need?',
      'Let me put a list together and send it over',
    ],
    landline: [
      'Hi Mr. Jennings, Owen here. We have an earlier opening next week if you’d like it.',
    ],
    followUp: [
      'Hi Aisha, it’s Tasha. Just checking that you’re happy with everything?',
      'Very! One small thing I forgot to ask about, could you call me when you get a minute?',
    ],
    question: ['Do you have anything on a Saturday? Weekdays are hard for me this month'],
    newLead: [
      [
        'Hi, found you through your reviews. How soon could you start?',
        'This is Joanne, by the way',
      ],
    ],
    newestLead: ['Do you give free estimates?'],
  },
};
