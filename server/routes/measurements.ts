import { Hono } from 'hono';
import { LIMITS } from '../../domain/limits';
import { measurementProfileSchema, newMeasurementProfileSchema } from '../../domain/measurements';
import { pageQuerySchema } from '../../domain/wire';
import {
  countProfiles,
  deleteProfile,
  findProfileId,
  insertProfile,
  listProfiles,
  updateProfile,
} from '../db/measurementProfiles';
import { lockUser } from '../db/users';
import { Refusal } from '../errors';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { getIdParam, validateJson, validateQuery } from '../http/validation';
import type { Services } from '../services/services';

export function createMeasurementRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireCustomer = requireSession(services, 'customer');
  const routes = new Hono();

  routes.get('/', requireCustomer, validateQuery(pageQuerySchema), async (c) =>
    sendPage(c, await listProfiles(db, c.var.session.userId, c.req.valid('query'))),
  );

  routes.post('/', requireCustomer, validateJson(newMeasurementProfileSchema), async (c) => {
    const { userId } = c.var.session;
    const { clientId, ...fields } = c.req.valid('json');
    const profile = await db.runTransaction(async (tx) => {
      await lockUser(tx, userId);
      const existingId = clientId && (await findProfileId(tx, userId, clientId));
      if (existingId) return updateProfile(tx, userId, existingId, fields, getNow());

      if ((await countProfiles(tx, userId)) >= LIMITS.measurementProfileCount) {
        const message = `You can keep ${LIMITS.measurementProfileCount} profiles. Delete one to add another.`;
        throw new Refusal(409, 'too_many_profiles', message);
      }
      return insertProfile(tx, userId, { ...fields, clientId }, getNow());
    });
    return c.json(profile, 201);
  });

  routes.put('/:id', requireCustomer, validateJson(measurementProfileSchema), async (c) => {
    const id = getIdParam(c, 'measurement profile');
    return c.json(await updateProfile(db, c.var.session.userId, id, c.req.valid('json'), getNow()));
  });

  routes.delete('/:id', requireCustomer, async (c) => {
    await deleteProfile(db, c.var.session.userId, getIdParam(c, 'measurement profile'));
    return c.body(null, 204);
  });

  return routes;
}
