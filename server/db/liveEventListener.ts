import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './database';
import type { LiveEvent } from './liveEvents';

export const LISTEN_PROBE_INTERVAL_MS = 5000;
const RECONNECT_DELAY_MS = 500;
// publish_live_event starts each payload with a UUID.
const PAYLOAD_PREFIX_LENGTH = 36;

interface ListenerHandlers {
  onEvent(event: LiveEvent): void;
  /** Events are missed from now until the listener has reconnected. */
  onDisconnect(error: unknown): void;
}

interface LiveEventListener {
  isConnected(): boolean;
  close(): void;
}

async function connectAndListen(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'turpai_listener',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: CONNECTION_TIMEOUT_MS,
  });
  // Until LISTEN has succeeded, an error also rejects one of the two calls below.
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query('LISTEN live_events; LISTEN live_event_parts');
    return client;
  } catch (error) {
    void client.end();
    throw error;
  }
}

function forwardEvents(client: pg.Client, { onEvent, onDisconnect }: ListenerHandlers): void {
  let json = '';
  client.on('notification', ({ channel, payload = '' }) => {
    json += payload.slice(PAYLOAD_PREFIX_LENGTH);
    if (channel === 'live_event_parts') return;
    try {
      onEvent(JSON.parse(json) as LiveEvent);
    } catch (error) {
      onDisconnect(error);
    }
    json = '';
  });
}

/** A connection that only listens would never notice a link that drops packets silently. */
function startProbing(client: pg.Client, onFailure: (error: unknown) => void): NodeJS.Timeout {
  let isAnswered = true;
  return setInterval(() => {
    if (!isAnswered) return onFailure(new Error('The LISTEN connection did not answer a probe.'));
    isAnswered = false;
    client.query('SELECT 1').then(() => (isAnswered = true), onFailure);
  }, LISTEN_PROBE_INTERVAL_MS);
}

/** Receives the events of every server process in commit order, and reconnects by itself. */
export async function startLiveEventListener(
  databaseUrl: string,
  handlers: ListenerHandlers,
): Promise<LiveEventListener> {
  let activeClient: pg.Client | undefined;
  let probeTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function releaseClient(): void {
    clearInterval(probeTimer);
    void activeClient?.end();
    activeClient = undefined;
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => connect().catch(scheduleReconnect), RECONNECT_DELAY_MS);
  }

  async function connect(): Promise<void> {
    const client = await connectAndListen(databaseUrl);
    if (isClosed) return client.end();

    function handleFailure(error: unknown): void {
      if (client !== activeClient) return;
      releaseClient();
      handlers.onDisconnect(error);
      scheduleReconnect();
    }

    activeClient = client;
    client.on('error', handleFailure);
    forwardEvents(client, { onEvent: handlers.onEvent, onDisconnect: handleFailure });
    probeTimer = startProbing(client, handleFailure);
  }

  await connect();
  return {
    isConnected: () => activeClient !== undefined,
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      releaseClient();
    },
  };
}
