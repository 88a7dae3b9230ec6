import { AxiosError, type AxiosAdapter } from 'axios';
import { ZodError } from 'zod';
import { UUID_PATTERN } from '../../../domain/wire';
import { createFieldRefusal, createUnauthorizedRefusal, Refusal } from '../../../server/errors';
import { createHttp, type HttpOptions } from '../../../src/services/api/http';
import { createAccountRoutes, findOrCreateUser } from './accountRoutes';
import { createChatRoutes } from './chatRoutes';
import { createOrderRoutes } from './orderRoutes';
import { createRecords } from './records';
import { createReviewRoutes } from './reviewRoutes';
import { createShopRoutes } from './shopRoutes';

const ID_PATTERN = new RegExp(`${UUID_PATTERN}(_${UUID_PATTERN})?`);
const PUBLIC_PATH = /^\/auth\/(methods|otp)/;

/** Rethrows anything but a refusal, as it is a fault of this stand-in. */
function describeRefusal(error) {
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return describeRefusal(createFieldRefusal(path.join('.'), message));
  }
  if (!(error instanceof Refusal)) throw error;
  return {
    status: error.status,
    data: { code: error.code, message: error.message, ...error.details },
  };
}

/** Answers the app's requests in process, from arrays. It has the routes that screen tests need. */
export function createMemoryServer() {
  const records = createRecords();
  const routes = {
    ...createAccountRoutes(records),
    ...createShopRoutes(records),
    ...createOrderRoutes(records),
    ...createReviewRoutes(records),
    ...createChatRoutes(records),
  };
  const missingRoutes: string[] = [];

  function handleRequest({ method, url, params = {}, data = 'null', headers }) {
    const session = records.sessions.find(({ id }) => headers.Authorization === `Bearer ${id}`);
    if (!session && !PUBLIC_PATH.test(url)) throw createUnauthorizedRefusal();
    const route = `${method.toUpperCase()} ${url.replace(ID_PATTERN, ':id')}`;
    if (!routes[route]) missingRoutes.push(route);
    const id = url.match(ID_PATTERN)?.[0];
    const result = routes[route]({
      session,
      user: session?.user,
      id,
      query: params,
      body: JSON.parse(data),
    });
    return { status: result === undefined ? 204 : 200, data: JSON.stringify(result) };
  }

  const adapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, ...handleRequest(config) };
    } catch (error) {
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        ...describeRefusal(error),
      });
    }
  };

  return {
    records,
    missingRoutes,
    createHttp(options: Omit<HttpOptions, 'apiUrl'>) {
      const http = createHttp({ ...options, apiUrl: 'https://api.turpai.test' });
      http.defaults.adapter = adapter;
      return http;
    },
    getLatestCode: (recipient: string) => records.codes.get(recipient),
    async addVerifier(email: string) {
      Object.assign(findOrCreateUser(records, { email }), {
        role: 'verifier',
        displayName: 'Farah',
      });
    },
  };
}
