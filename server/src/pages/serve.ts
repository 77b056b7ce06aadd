import { fileURLToPath } from 'node:url';
import fastifyFormbody from '@fastify/formbody';
import fastifyStatic from '@fastify/static';
import { field, type Business, type FileAnswer } from '@sbm/contract';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { html } from 'hono/html';
import type { Clock } from '../core/clock.ts';
import { notFound, type Refusal } from '../core/refusal.ts';
import type { Db } from '../database/tables.ts';
import type { Transact, Tx } from '../database/tx.ts';
import { refusalFor } from '../http/errors.ts';
import { sendFile } from '../http/files.ts';
import { button, contentPolicy, drawPage, notice, type PageContent } from './frame.ts';
import type { Link } from './links.ts';

/** What a customer opens from a text, at `/c/<name>/<token>`. */
export interface CustomerPage {
  name: string;
  /** Must change nothing: messaging apps open links to draw their previews. */
  show?(tx: Tx, link: Link): Promise<PageContent>;
  /** What its button does. Answers with where to go next, if not back to the page. */
  press?(link: Link): Promise<string | void>;
  /** For its script, at `/data` below the page. */
  data?(tx: Tx, link: Link): Promise<object>;
  /** At `/files/<id>` below the page. */
  file?(tx: Tx, link: Link, id: string): Promise<FileAnswer>;
  /** Folders that are served at `/c/assets/<name>/`. */
  assets?: URL[];
  /** Where else its pictures come from. */
  pictureOrigin?: string;
}

interface PageParts {
  transact: Transact;
  ownerDb: Db;
  clock: Clock;
}

type LinkRequest = FastifyRequest<{ Params: { token: string; id?: string } }>;

const DEAD_LINK = notice(
  'This link no longer works',
  'Reply to the text that it came in, and ask for a new one.',
);

function explain({ status, message }: Refusal, { method }: FastifyRequest): PageContent {
  if (status === 404) return DEAD_LINK;
  const { title, body } = notice(message, 'Please try again in a few minutes.');
  return { title, body: html`${body}${method === 'POST' && button('Try again')}` };
}

function sendHtml(reply: FastifyReply, page: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(page);
}

function servePage(http: FastifyInstance, page: CustomerPage, parts: PageParts): void {
  function findLink({ params: { token } }: LinkRequest): Promise<Link | undefined> {
    // Some phones take a sentence's full stop for part of the link.
    const wanted = { token: token.replace(/\W/g, ''), page: page.name };
    return parts.ownerDb
      .selectFrom('links')
      .selectAll()
      .where((eb) => eb.and(wanted))
      .executeTakeFirst();
  }

  async function getLiveLink(request: LinkRequest): Promise<Link> {
    const link = await findLink(request);
    const hasExpired = link?.expiresAt && link.expiresAt <= parts.clock.now().toISOString();
    if (!link || hasExpired) throw notFound('link');
    return link;
  }

  async function findBusiness(request: LinkRequest): Promise<Business | undefined> {
    const link = await findLink(request);
    return (
      link && parts.transact({ businessId: link.businessId }, (tx) => Promise.resolve(tx.business))
    );
  }

  async function read<Result>(
    request: LinkRequest,
    work: (tx: Tx, link: Link) => Promise<Result> | undefined,
  ): Promise<Result> {
    const link = await getLiveLink(request);
    const { businessId } = link;
    return parts.transact(
      { businessId },
      (tx) => work(tx, link) ?? Promise.reject(notFound('link')),
    );
  }

  http.addHook('onRequest', (_request, reply, done) => {
    void reply.headers({
      'cache-control': 'no-store',
      'content-security-policy': contentPolicy(page.pictureOrigin),
      // Map tiles need a referrer, and this one holds no token.
      'referrer-policy': 'strict-origin',
      'x-robots-tag': 'noindex',
    });
    done();
  });
  http.setErrorHandler(async (error: FastifyError, request, reply) => {
    const refusal = refusalFor(error, request);
    // The fault may be the database's own, and then the business cannot be named.
    const business = await findBusiness(request as LinkRequest).catch(() => undefined);
    const drawn = await drawPage(explain(refusal, request), business);
    return sendHtml(reply.status(refusal.status), drawn);
  });

  http.get('/:token', async (request: LinkRequest, reply) => {
    const drawn = await read(request, (tx, link) =>
      page.show?.(tx, link).then((content) => drawPage(content, tx.business)),
    );
    return sendHtml(reply, drawn);
  });
  http.post('/:token', async (request: LinkRequest, reply) => {
    const link = await getLiveLink(request);
    return reply.redirect((await page.press?.(link)) ?? `/c/${link.page}/${link.token}`, 303);
  });
  http.get('/:token/data', (request: LinkRequest) =>
    read(request, (tx, link) => page.data?.(tx, link)),
  );
  http.get('/:token/files/:id', async (request: LinkRequest, reply) => {
    const id = field.id.safeParse(request.params.id).data;
    if (!id) throw notFound('file');
    return sendFile(reply, await read(request, (tx, link) => page.file?.(tx, link, id)));
  });
}

export function servePages(http: FastifyInstance, pages: CustomerPage[], parts: PageParts): void {
  for (const page of pages) {
    void http.register(
      async (scope) => {
        await scope.register(fastifyFormbody);
        servePage(scope, page, parts);
      },
      { prefix: `/c/${page.name}` },
    );
    if (!page.assets) continue;
    void http.register(fastifyStatic, {
      root: page.assets.map((folder) => fileURLToPath(folder)),
      prefix: `/c/assets/${page.name}/`,
      decorateReply: false,
    });
  }
}
