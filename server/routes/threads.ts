import { Hono } from 'hono';
import type { Services } from '../services/services';

export function createThreadRoutes(_services: Services): Hono {
  return new Hono();
}
