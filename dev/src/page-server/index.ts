import type { Server, ServerOptions } from '@sbm/server';
import { createDb } from '@sbm/server/database/connection.ts';
import type pg from 'pg';
import { addSampleRoutes } from '../sample/routes.ts';
import type { DevSettings } from '../settings.ts';
import { addDevRoutes } from '../stand-ins/dev-routes.ts';
import { addBusinessRoutes } from './businesses.ts';
import { addChatRoutes } from './chat.ts';
import { addMemberPhoneRoutes } from './member-phones.ts';
import { addPageRoutes } from './page.ts';
import { addPretendPhoneRoutes } from './pretend-phones.ts';
import { addSignpost } from './signpost.ts';
import { addWholeCallRoute } from './whole-call.ts';

/** The `/dev` page, and the routes that it needs besides those of the stand-ins. */
export function serveDevPage(
  server: Server,
  pool: pg.Pool,
  { clock, mailer, createLogin, webAppFolder }: ServerOptions,
  { appUrl, publicUrl }: DevSettings,
): void {
  const ownerDb = createDb(pool);
  const login = createLogin({ ownerDb, mailer, clock });
  const metroUrl = appUrl === publicUrl ? undefined : appUrl;

  addDevRoutes(server.http, (dev) => {
    addPageRoutes(dev);
    addBusinessRoutes(dev, {
      ownerDb,
      pool,
      clock,
      appUrl: metroUrl ?? (webAppFolder ? '/' : null),
    });
    addChatRoutes(dev, pool);
    addPretendPhoneRoutes(dev, pool, clock);
    addMemberPhoneRoutes(dev, { server, pool, clock });
    addWholeCallRoute(dev, { server, pool, clock });
    addSampleRoutes(dev, { server, pool, clock, login });
  });
  if (!webAppFolder) addSignpost(server.http, metroUrl);
}
