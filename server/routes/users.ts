import { Hono } from 'hono';
import { roleChoiceSchema, userUpdateSchema } from '../../domain/users';
import { claimUploads } from '../db/media';
import { getUser, lockUser, updateUser } from '../db/users';
import { Refusal } from '../errors';
import { requireSession } from '../http/authentication';
import { validateJson } from '../http/validation';
import { deleteAccount } from '../services/accountDeletion';
import type { Services } from '../services/services';

export function createUserRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireUser = requireSession(services);
  const routes = new Hono();

  routes.post('/role', requireUser, validateJson(roleChoiceSchema), async (c) => {
    const updated = await db.runTransaction(async (tx) => {
      const user = await lockUser(tx, c.var.session.userId);
      if (user.role) {
        throw new Refusal(409, 'role_chosen', `This is already a ${user.role} account.`);
      }
      return updateUser(tx, { ...user, ...c.req.valid('json') });
    });
    return c.json(updated);
  });

  routes.get('/me', requireUser, async (c) => c.json(await getUser(db, c.var.session.userId)));

  routes.patch(
    '/me',
    requireSession(services, 'customer', 'shop', 'verifier'),
    validateJson(userUpdateSchema),
    async (c) => {
      const update = c.req.valid('json');
      const updated = await db.runTransaction(async (tx) => {
        const user = await lockUser(tx, c.var.session.userId);
        await claimUploads(tx, user.id, [update.photoUrl], getNow());
        return updateUser(tx, { ...user, ...update });
      });
      return c.json(updated);
    },
  );

  routes.delete('/me', requireUser, async (c) => {
    await deleteAccount(services, c.var.session);
    return c.body(null, 204);
  });

  return routes;
}
