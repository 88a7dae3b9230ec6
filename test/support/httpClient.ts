/** Each method resolves to `{status, body, headers}`, whatever the status. */
export function createHttpClient(serverUrl, accessToken?) {
  async function sendRequest(method, path, body?, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson && !Buffer.isBuffer(body) ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Returns the body of a request that must succeed. */
export async function getBody(request) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Follows `nextCursor` to the end of a list. */
export async function getAllItems(client, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await getBody(
      client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
