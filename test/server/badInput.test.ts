import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { LIMITS } from '../../domain/limits';
import { encodeCursor } from '../../server/db/pagination';
import { dumpDatabase } from '../support/databaseDump';
import { CALLERS, EXPECTED_STATUSES } from '../support/routeAccess';
import { buildRouteInputs, callRoute, createRouteFixture } from '../support/routeCases';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const INVALID_VALUES = ['a\0b', 'a\ud800b', 'x'.repeat(5000), 1e308, -1e9, { nested: {} }, [[]]];
const INVALID_IDS = ['%00', `${NIL_ID}%00`, 'x'.repeat(600)];
const INVALID_CURSORS = [
  'not-a-cursor',
  ...[
    '\0',
    1e30,
    ['0000-01-01T00:00:00.000Z', NIL_ID],
    ['2027-02-30', 1],
    [true, '2027-01-01T00:00:00.000Z', 2 ** 40],
    { after: 2 ** 40 },
  ].map(encodeCursor),
];
const INVALID_BODIES = [
  '',
  '{"a":',
  'null',
  '[]',
  '"text"',
  '['.repeat(30_000) + ']'.repeat(30_000),
  `"${'x'.repeat(LIMITS.jsonBytes)}"`,
].map((text) => Buffer.from(text));

let fixture;
beforeAll(async () => void (fixture = await createRouteFixture(server)));

function getAuthorizedCaller(route) {
  return fixture.callers[
    CALLERS.at(EXPECTED_STATUSES[route].findLastIndex((status) => status < 300))
  ];
}

function replaceEachField(record = {}, values) {
  return Object.keys(record).flatMap((field) =>
    values.map((value) => ({ ...record, [field]: value })),
  );
}

describe('on every route, a 4xx with a message and no write answers', () => {
  test.each([
    ['an invalid id', ({ id }) => (id ? INVALID_IDS.map((value) => ({ id: value })) : [])],
    [
      'an invalid cursor',
      ({ query }) =>
        query?.limit ? INVALID_CURSORS.map((cursor) => ({ query: { ...query, cursor } })) : [],
    ],
    [
      'an invalid query value',
      ({ query }) =>
        replaceEachField(query, ['\0', 'x'.repeat(5000)]).map((value) => ({ query: value })),
    ],
    [
      'a malformed, deep or oversized body',
      ({ body }) => (body ? INVALID_BODIES.map((value) => ({ body: value })) : []),
    ],
    [
      'an invalid field',
      ({ body }) => replaceEachField(body, INVALID_VALUES).map((value) => ({ body: value })),
    ],
  ])('%s', async (_name, listCorruptions) => {
    const databaseBefore = await dumpDatabase(server.db);
    for (const [route, input] of Object.entries(buildRouteInputs(fixture))) {
      for (const corruption of listCorruptions(input)) {
        const { status, body } = await callRoute(getAuthorizedCaller(route), route, {
          ...input,
          ...corruption,
        });
        const description = `${route} with ${JSON.stringify(corruption).slice(0, 300)}`;
        expect([400, 404, 413, 415], description).toContain(status);
        expect(body, description).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
      }
    }
    expect(await dumpDatabase(server.db)).toBe(databaseBefore);
  });
});

test('no generated value in any field causes a server error', async () => {
  const targets = Object.entries(buildRouteInputs(fixture)).flatMap(([route, input]) =>
    ['query', 'body'].flatMap((part) =>
      Object.keys(input[part] ?? {}).map((field) => ({ route, input, part, field })),
    ),
  );
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.maxSafeInteger(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...targets),
      valueArbitrary,
      async ({ route, input, part, field }, value) => {
        const corrupted = {
          ...input,
          [part]: { ...input[part], [field]: field === 'cursor' ? encodeCursor(value) : value },
        };
        expect((await callRoute(getAuthorizedCaller(route), route, corrupted)).status).toBeLessThan(
          500,
        );
      },
    ),
    { numRuns: 1000 },
  );
});
