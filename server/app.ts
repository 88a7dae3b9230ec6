import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { checkConnection } from './db/database';
import { createNotFoundRefusal } from './errors';
import { createErrorHandler } from './http/errorHandler';
import { logRequests } from './http/requestLog';
import { createAuthRoutes } from './routes/auth';
import { createDashboardRoutes } from './routes/dashboard';
import { createDeviceRoutes } from './routes/devices';
import { createMeasurementRoutes } from './routes/measurements';
import { createMediaRoutes } from './routes/media';
import { createNotificationRoutes } from './routes/notifications';
import { createOrderRoutes } from './routes/orders';
import { createReviewRoutes } from './routes/reviews';
import { createShopRoutes } from './routes/shops';
import { createShopSearchRoutes } from './routes/shopSearch';
import { createThreadRoutes } from './routes/threads';
import { createUserRoutes } from './routes/users';
import { createVerifierReviewRoutes } from './routes/verifierReviews';
import { createVerifierShopRoutes } from './routes/verifierShops';
import type { Services } from './services/services';

export function createApp(services: Services): Hono {
  const app = new Hono();
  app.use(logRequests(services.logger));
  if (services.corsOrigins.length > 0) {
    app.use(cors({ origin: services.corsOrigins, exposeHeaders: ['Retry-After'], maxAge: 7200 }));
  }

  app.get('/health', async (c) => {
    await checkConnection(services.db);
    return c.json({ status: 'ok' });
  });
  app.route('/auth', createAuthRoutes(services));
  app.route('/users', createUserRoutes(services));
  app.route('/devices', createDeviceRoutes(services));
  app.route('/shops', createShopSearchRoutes(services));
  app.route('/shops', createShopRoutes(services));
  app.route('/shops/mine/dashboard', createDashboardRoutes(services));
  app.route('/measurements', createMeasurementRoutes(services));
  app.route('/orders', createOrderRoutes(services));
  app.route('/', createReviewRoutes(services));
  app.route('/verifier/shops', createVerifierShopRoutes(services));
  app.route('/verifier/reviews', createVerifierReviewRoutes(services));
  app.route('/threads', createThreadRoutes(services));
  app.route('/notifications', createNotificationRoutes(services));
  app.route('/media', createMediaRoutes(services));

  const handleError = createErrorHandler(services.logger);
  app.notFound((c) => handleError(createNotFoundRefusal('address'), c));
  app.onError(handleError);
  return app;
}
