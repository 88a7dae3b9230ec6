import { expect, test } from 'vitest';
import { createApp } from '../../server/app';
import { CALLERS, EXPECTED_STATUSES } from '../support/routeAccess';
import { buildRouteInputs, callRoute, createRouteFixture } from '../support/routeCases';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('every route has a row of expected statuses', () => {
  const routes = createApp(server.services).routes.filter(({ method }) => method !== 'ALL');
  expect(new Set(routes.map(({ method, path }) => `${method} ${path}`))).toEqual(
    new Set(Object.keys(EXPECTED_STATUSES)),
  );
});

test.each(Object.entries(EXPECTED_STATUSES))(
  '%s answers its callers with %j',
  async (route, expectedStatuses) => {
    const fixture = await createRouteFixture(server);
    const statuses = [];
    for (const caller of CALLERS) {
      statuses.push(
        (await callRoute(fixture.callers[caller], route, buildRouteInputs(fixture)[route])).status,
      );
    }
    expect(statuses).toEqual(expectedStatuses);
  },
);

test('no route shows a user’s e-mail address to anyone else', async () => {
  const fixture = await createRouteFixture(server);
  const routes = Object.keys(EXPECTED_STATUSES).filter(
    (route) => route.startsWith('GET') && route !== 'GET /users/me',
  );
  for (const route of routes) {
    for (const caller of Object.values(fixture.callers)) {
      const { body } = await callRoute(caller, route, buildRouteInputs(fixture)[route]);
      expect(JSON.stringify(body), route).not.toContain('@example.com');
    }
  }
});
