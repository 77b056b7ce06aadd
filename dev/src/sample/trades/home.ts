import { general } from './general.ts';
import type { Trade } from './trade.ts';

interface Work {
  emergency: string;
  firstAid: string;
  bigJob: [what: string, price: string];
  smallJob: [what: string, price: string];
  nuisance: string;
}

/** Trades that are called to a house have the same week, about different things. */
function homeTrade({ emergency, firstAid, bigJob, smallJob, nuisance }: Work): Trade {
  return {
    openers: ['Need a quote for AC repair', 'Can someone come out today?'],
    tags: { ...general.tags, regular: 'Service plan' },
    threads: {
      ...general.threads,
      urgent: [
        `${emergency}. Can anyone come today?`,
        `Sorry to hear it, Maria. ${firstAid}. Luis can be there between 10 and 11.`,
        'OK, will do. I’m home all morning',
        'You’re booked. Your service plan covers the call-out.',
        'You’re lifesavers, thank you',
      ],
      estimate: [
        `Hi, Maria Alvarez gave me your number. Roughly what would ${bigJob[0]} cost?`,
        `Hi Tom. Most come to ${bigJob[1]}, all in. I can give you a firm price after a free 20-minute look.`,
        'That’s about what I figured. We’re away until next week, can I text you then?',
        'Any time. Have a good trip!',
      ],
      answeredLead: [
        `How much to ${smallJob[0]}?`,
        `Usually about ${smallJob[1]}. What’s the address? I’ll see when we’re nearby.`,
        '932 Bluebell Ave. Afternoons are best',
      ],
      landline: [
        'Hi Mr. Jennings, Owen here. Your order came in. When can I stop by to finish up?',
      ],
      followUp: [
        'Hi Aisha, it’s Tasha. Is everything still good since our visit?',
        'All good so far! How long is the warranty on that?',
      ],
      newLead: [
        [`${nuisance}. Could someone take a look this week?`, 'This is Joanne at 27 Foxglove Ct'],
      ],
    },
  };
}

export const plumbing = homeTrade({
  emergency: 'Water heater is leaking all over the garage',
  firstAid: 'Close the cold valve on top of the tank for now',
  bigJob: ['a tankless water heater', '$3,200 to $4,100'],
  smallJob: ['replace a garbage disposal', '$340'],
  nuisance: 'Our kitchen sink backs up whenever the dishwasher runs',
});

export const hvac = homeTrade({
  emergency: 'The unit in the attic quit and it’s dripping through the ceiling',
  firstAid: 'Switch it off at the thermostat for now',
  bigJob: ['a new 3-ton heat pump', '$8,500 to $11,000'],
  smallJob: ['put in a smart thermostat', '$180'],
  nuisance: 'The upstairs vents barely blow any air',
});

export const electrical = homeTrade({
  emergency: 'A kitchen outlet sparked and now half the room has no power',
  firstAid: 'Leave that breaker off, and call 911 if you smell smoke',
  bigJob: ['a 200-amp panel upgrade', '$2,600 to $3,400'],
  smallJob: ['hang a ceiling fan', '$190'],
  nuisance: 'Our lights flicker whenever the dryer starts',
});

export const appliances = homeTrade({
  emergency: 'Our fridge stopped cooling overnight',
  firstAid: 'Keep its doors shut for now',
  bigJob: ['new bearings for a front-load washer', '$450 to $600'],
  smallJob: ['replace an oven igniter', '$210'],
  nuisance: 'Our dryer takes three cycles to dry anything',
});

export const roofing = homeTrade({
  emergency: 'The wind took some shingles and the bedroom ceiling is dripping',
  firstAid: 'Put a bucket under it and stay off the roof',
  bigJob: ['a new shingle roof on a ranch house', '$11,000 to $14,500'],
  smallJob: ['reseal a skylight', '$380'],
  nuisance: 'There’s a brown stain growing next to our chimney',
});

export const pests = homeTrade({
  emergency: 'Wasps are getting into the laundry room through the vent',
  firstAid: 'Keep that door shut and don’t spray them',
  bigJob: ['a whole-house termite treatment', '$1,100 to $1,600'],
  smallJob: ['get rid of ants in a kitchen', '$140'],
  nuisance: 'Something is scratching in our attic at night',
});

export const pools = homeTrade({
  emergency: 'The pool pump is screeching and leaking at the seal',
  firstAid: 'Switch it off at the breaker for now',
  bigJob: ['a saltwater conversion', '$1,800 to $2,400'],
  smallJob: ['clean a cartridge filter', '$110'],
  nuisance: 'Our pool went green after the rain',
});

export const painting = homeTrade({
  emergency: 'The movers scraped up our hallway and the open house is tomorrow',
  firstAid: 'Set out the leftover paint if you still have it',
  bigJob: ['painting the outside of a two-story house', '$5,500 to $7,500'],
  smallJob: ['paint a 12x12 bedroom', '$480'],
  nuisance: 'The paint on our porch is peeling in sheets',
});

export const repairs = homeTrade({
  emergency: 'The back door frame split and it won’t lock',
  firstAid: 'Wedge it shut and don’t force the bolt',
  bigJob: ['rebuilding a 12x16 deck', '$6,000 to $8,500'],
  smallJob: ['patch a hole in drywall', '$160'],
  nuisance: 'Our stair rail is pulling out of the wall',
});
