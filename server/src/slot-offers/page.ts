import { formatFullDay, formatTime, isTaken, type Period } from '@sbm/contract';
import { html } from 'hono/html';
import type { Transact, Tx } from '../database/tx.ts';
import { button, notice, type Html, type PageContent } from '../pages/frame.ts';
import type { Link } from '../pages/links.ts';
import type { CustomerPage } from '../pages/serve.ts';
import { claimSlot, isClaimable, jobClaimedBy } from './claims.ts';
import { slotOffers } from './offers.ts';
import { SLOT_PAGE } from './promote.ts';

const NO_BREAK = '\u00a0';

function when({ business: { timeZone } }: Tx, { start, end }: Period, service: string): Html {
  return html`<div>
    <p class="figure">${formatFullDay(start, timeZone).replace(/ (?=\d)/, NO_BREAK)}</p>
    <p>${formatTime(start, timeZone)} to ${formatTime(end, timeZone)}</p>
    <p>${service}</p>
  </div>`;
}

async function show(tx: Tx, { subjectId, contactId }: Link): Promise<PageContent> {
  const offer = await slotOffers.get(tx, subjectId);
  if (isClaimable(tx, offer)) {
    return {
      title: 'A time just opened up',
      body: html`<h1>A time just opened up</h1>
        ${when(tx, offer, offer.service)} ${button('Book this time')}
        <p class="muted">It goes to the first person who books it.</p>`,
    };
  }

  const job = await jobClaimedBy(tx, offer, contactId);
  if (job?.status === 'cancelled') {
    return notice('This booking was cancelled', 'Text or call us to find another time.');
  }
  if (job) {
    return {
      title: 'You’re booked',
      body: html`<h1 class="success">You’re booked</h1>
        ${when(tx, job, job.service)}
        <p class="muted">Need to change it? Text or call us.</p>`,
    };
  }

  const hasAsked = await tx.db
    .selectFrom('lateClaims')
    .select('offerId')
    .where('offerId', '=', offer.id)
    .where('contactId', '=', contactId)
    .executeTakeFirst();
  const title = isTaken(offer) ? 'Sorry, this time is taken' : 'This time is no longer open';
  if (hasAsked) return notice(title, 'We’ll be in touch to find you another one.');
  return {
    title,
    body: html`<h1>${title}</h1>
      <p class="muted">We’d be glad to find you another one.</p>
      ${button('Ask for another time')}`,
  };
}

export function slotPage(transact: Transact): CustomerPage {
  return {
    name: SLOT_PAGE,
    show,
    async press({ businessId, subjectId, contactId }) {
      if (contactId) await transact({ businessId }, (tx) => claimSlot(tx, subjectId, contactId));
    },
  };
}
