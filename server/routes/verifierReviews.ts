import { Hono } from 'hono';
import type { Services } from '../services/services';

export function createVerifierReviewRoutes(_services: Services): Hono {
  return new Hono();
}
