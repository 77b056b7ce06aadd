import type { FastifyInstance, FastifyRequest } from 'fastify';
import type Stripe from 'stripe';
import {
  newId,
  StripeFault,
  type Account,
  type Sale,
  type Session,
  type StripeBooks,
} from './books.ts';

/** Smaller than any limit that is asked for, so that every list has to be paged. */
const PAGE_SIZE = 2;
const SESSION_SECONDS = { least: 30 * 60, most: 24 * 3600 };

type Fields = Record<string, string | undefined>;

/** Version 1 takes forms and queries with flat names, such as `metadata[key]`. */
function fieldsOf(request: FastifyRequest): Fields {
  return {
    ...(request.query as Fields),
    ...(request.body as Fields),
    ...(request.params as Fields),
  };
}

function required(request: FastifyRequest, name: string): string {
  const value = fieldsOf(request)[name];
  if (!value) throw new StripeFault(400, `Missing required param: ${name}.`, 'parameter_missing');
  return value;
}

function nested(request: FastifyRequest, name: string): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fieldsOf(request)).flatMap(([field, value = '']) =>
      field.startsWith(`${name}[`) ? [[field.slice(name.length + 1, -1), value]] : [],
    ),
  );
}

function lists(request: FastifyRequest, name: string, value: string): boolean {
  return Object.values(nested(request, name)).includes(value);
}

export function page<Item extends { id: string }>(
  request: FastifyRequest,
  oldestFirst: Item[],
): Stripe.ApiList<Item> {
  const items = oldestFirst.toReversed();
  const rest = items.slice(
    items.findIndex(({ id }) => id === fieldsOf(request).starting_after) + 1,
  );
  const url = request.routeOptions.url ?? '';
  return { object: 'list', url, data: rest.slice(0, PAGE_SIZE), has_more: rest.length > PAGE_SIZE };
}

export function addAccountRoutes(api: FastifyInstance, books: StripeBooks): void {
  function find(id: string): Account {
    const account = books.accounts.get(id);
    if (!account) throw new StripeFault(404, 'The resource was not found.', 'not_found');
    return account;
  }

  api.post<{ Body: Account['details'] }>('/v2/core/accounts', ({ body: details }) => {
    if (!details.identity?.country)
      throw new StripeFault(400, 'identity.country is required.', 'identity_country_required');
    const id = newId('acct');
    books.accounts.set(id, { id, details, state: 'onboarding' });
    return { id, object: 'v2.core.account', livemode: false };
  });
  api.get('/v2/core/accounts', () => ({
    data: [...books.accounts.keys()].map((id) => ({ id, object: 'v2.core.account' })),
    next_page_url: null,
    previous_page_url: null,
  }));
  api.get('/v2/core/accounts/:id', (request) => {
    const { id, state } = find(required(request, 'id'));
    const status = state === 'active' ? 'active' : 'restricted';
    const merchant = {
      applied: true,
      capabilities: { card_payments: { status, status_details: [] } },
    };
    const configuration = lists(request, 'include', 'configuration.merchant') ? { merchant } : null;
    return {
      id,
      object: 'v2.core.account',
      livemode: false,
      closed: state === 'closed',
      configuration,
    };
  });
  api.post<{ Body: Stripe.V2.Core.AccountLinkCreateParams }>(
    '/v2/core/account_links',
    ({ body, host }) => {
      const next = encodeURIComponent(body.use_case.account_onboarding?.return_url ?? '');
      const url = `http://${host}/onboarding/${find(body.account).id}?next=${next}`;
      return { object: 'v2.core.account_link', livemode: false, ...body, url };
    },
  );
}

export function addPaymentRoutes(api: FastifyInstance, books: StripeBooks): void {
  function accountOf({ headers }: FastifyRequest): Account {
    const account = books.accounts.get(String(headers['stripe-account']));
    if (!account)
      throw new StripeFault(403, 'This key has no access to that account.', 'account_invalid');
    return account;
  }

  function saleOf(request: FastifyRequest): Sale {
    const sale = books.sale(required(request, 'id'));
    if (sale.account === accountOf(request).id) return sale;
    throw new StripeFault(404, 'No such checkout.session.', 'resource_missing');
  }

  function salesOfIntent(request: FastifyRequest): Sale[] {
    const [{ id }, intentId] = [accountOf(request), required(request, 'payment_intent')];
    return books.sales.filter(({ account, intent }) => account === id && intent?.id === intentId);
  }

  api.post('/v1/checkout/sessions', (request) => {
    const price = (name: string): string => required(request, `line_items[0][price_data]${name}`);
    const account = accountOf(request);
    const id = newId('cs_test');
    const session: Session = {
      id,
      object: 'checkout.session',
      amount_total:
        Number(price('[unit_amount]')) * Number(required(request, 'line_items[0][quantity]')),
      currency: price('[currency]'),
      client_reference_id: fieldsOf(request).client_reference_id ?? null,
      expires_at: Number(fieldsOf(request).expires_at ?? books.now + SESSION_SECONDS.most),
      payment_intent: null,
      payment_status: 'unpaid',
      status: 'open',
      success_url: required(request, 'success_url'),
      url: `http://${request.host}/c/pay/${id}`,
    };
    const life = session.expires_at - books.now;
    if (life < SESSION_SECONDS.least || life > SESSION_SECONDS.most) {
      throw new StripeFault(400, 'expires_at must be from 30 minutes to 24 hours ahead.');
    }
    if (account.state !== 'active') throw new StripeFault(400, 'This account cannot make charges.');
    books.sales.push({
      account: account.id,
      name: price('[product_data][name]'),
      session,
      refunds: [],
    });
    return session;
  });
  api.get('/v1/checkout/sessions', (request) =>
    page(
      request,
      salesOfIntent(request).map(({ session }) => session),
    ),
  );
  api.get('/v1/checkout/sessions/:id', (request) => {
    const { session, intent } = saleOf(request);
    const isExpanded = intent && lists(request, 'expand', 'payment_intent.latest_charge');
    return isExpanded ? { ...session, payment_intent: intent } : session;
  });
  api.post('/v1/checkout/sessions/:id/expire', (request) => {
    const sale = saleOf(request);
    books.expire(sale);
    return sale.session;
  });
  api.post('/v1/refunds', (request) => {
    const [sale] = salesOfIntent(request);
    if (!sale) throw new StripeFault(400, 'No such payment_intent.', 'resource_missing');
    return books.refund(sale, Number(required(request, 'amount')), {
      metadata: nested(request, 'metadata'),
    });
  });
  api.get('/v1/refunds', (request) =>
    page(
      request,
      salesOfIntent(request).flatMap(({ refunds }) => refunds),
    ),
  );
  api.get('/v1/disputes', (request) =>
    page(
      request,
      salesOfIntent(request).flatMap(({ dispute }) => dispute ?? []),
    ),
  );
  api.get('/v1/events', (request) => {
    const [{ id }, since] = [accountOf(request), Number(required(request, 'created[gte]'))];
    const theirs = books.events.filter(
      ({ account, created }) => account === id && created >= since,
    );
    return page(
      request,
      theirs.filter(({ type }) => lists(request, 'types', type)),
    );
  });
}
