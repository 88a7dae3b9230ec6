import { createHttp } from '../../src/services/api/http';
import { createSearchApi } from '../../src/services/api/searchApi';
import { createCustomer } from './factories';

/** The app's SearchApi, signed in as a new customer. `queries` records each request. */
export async function createSearchClient(server) {
  const { accessToken, user } = await createCustomer(server);
  const api = createSearchApi(
    createHttp({
      apiUrl: server.url,
      session: { getSession: () => ({ accessToken, user }), endSession: async () => {} },
      network: { reportReachable: () => {}, checkReachability: async () => {} },
    }),
  );
  const queries = [];
  return {
    queries,
    listShops(query) {
      queries.push(query);
      return api.listShops(query);
    },
  };
}

/** Follows `nextCursor` to the end, through any pause. */
export async function loadAllPages(search, api, criteria, options = {}) {
  const pages = [];
  let cursor;
  do {
    pages.push(await search(api, criteria, { ...options, cursor }));
    cursor = pages.at(-1).nextCursor;
  } while (cursor);
  return pages;
}
