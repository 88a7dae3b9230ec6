import { Hono, type MiddlewareHandler } from 'hono';
import { messagesQuerySchema, threadIdSchema } from '../../domain/chat';
import { pageQuerySchema } from '../../domain/wire';
import { listMessages } from '../db/messages';
import { getOwnThread, isThreadParty, listThreads, setThreadBlock } from '../db/threads';
import { createNotFoundRefusal } from '../errors';
import { requireSession, type SignedInEnv } from '../http/authentication';
import { sendPage } from '../http/compression';
import { validateQuery } from '../http/validation';
import type { Services } from '../services/services';

function requireThreadParty({ db }: Services): MiddlewareHandler<SignedInEnv> {
  return async (c, next) => {
    const { data: threadId } = threadIdSchema.safeParse(c.req.param('id'));
    if (!threadId || !(await isThreadParty(db, c.var.session.userId, threadId))) {
      throw createNotFoundRefusal('chat');
    }
    await next();
  };
}

export function createThreadRoutes(services: Services): Hono<SignedInEnv> {
  const { db } = services;
  const routes = new Hono<SignedInEnv>();
  routes.use(requireSession(services));
  routes.use('/:id/*', requireThreadParty(services));

  routes.get('/', validateQuery(pageQuerySchema), async (c) =>
    sendPage(c, await listThreads(db, c.var.session.userId, c.req.valid('query'))),
  );

  routes.get('/:id', async (c) =>
    c.json(await getOwnThread(db, c.var.session.userId, c.req.param('id'))),
  );

  routes.get('/:id/messages', validateQuery(messagesQuerySchema), async (c) =>
    sendPage(c, await listMessages(db, c.req.param('id'), c.req.valid('query'))),
  );

  routes.on(['PUT', 'DELETE'], '/:id/block', async (c) => {
    await setThreadBlock(db, c.var.session.userId, c.req.param('id'), c.req.method === 'PUT');
    return c.body(null, 204);
  });

  return routes;
}
