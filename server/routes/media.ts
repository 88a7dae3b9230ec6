import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { canReadMedia } from '../db/media';
import { createFieldRefusal, createNotFoundRefusal, Refusal } from '../errors';
import { authenticateToken, parseBearerToken, requireSession } from '../http/authentication';
import { getIdParam, requireContentType, validateQuery } from '../http/validation';
import type { Services } from '../services/services';
import { storeUpload } from '../services/uploads';

const MULTIPART_OVERHEAD_BYTES = 4096;

const imageQuerySchema = z.object({
  w: z.literal(String(LIMITS.thumbnailWidth), `w must be ${LIMITS.thumbnailWidth}.`).optional(),
});

function throwUploadTooLarge(): never {
  throw new Refusal(413, 'too_large', `A photo can be at most ${LIMITS.imageBytes / 2 ** 20} MB.`);
}

export function createMediaRoutes(services: Services): Hono {
  const { db, limiters, mediaFiles } = services;
  const routes = new Hono();

  routes.post(
    '/',
    requireSession(services, 'customer', 'shop', 'verifier'),
    requireContentType('multipart/form-data'),
    bodyLimit({
      maxSize: LIMITS.imageBytes + MULTIPART_OVERHEAD_BYTES,
      onError: throwUploadTooLarge,
    }),
    async (c) => {
      const { userId } = c.var.session;
      const form = await c.req.formData().catch(() => null);
      const file = form?.get('file');
      if (!(file instanceof File)) {
        throw createFieldRefusal('file', 'Send the photo in a multipart field named “file”.');
      }
      if (file.size > LIMITS.imageBytes) throwUploadTooLarge();
      await limiters.uploads.consume(userId);
      return c.json(
        await storeUpload(services, userId, Buffer.from(await file.arrayBuffer())),
        201,
      );
    },
  );

  routes.get('/:id', validateQuery(imageQuerySchema), async (c) => {
    const id = getIdParam(c, 'photo');
    const isPublic = await canReadMedia(db, id, null);
    if (!isPublic) {
      const reader = await authenticateToken(
        services,
        parseBearerToken(c.req.header('Authorization')),
      );
      if (!(await canReadMedia(db, id, reader))) throw createNotFoundRefusal('photo');
    }
    const image = await mediaFiles.read(id, c.req.valid('query').w ? 'thumbnail' : 'full');
    return c.body(image, 200, {
      'Content-Type': 'image/jpeg',
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': isPublic ? 'public, max-age=604800, immutable' : 'private, no-store',
    });
  });

  return routes;
}
