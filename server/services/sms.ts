import { UnavailableError } from '../errors';

interface Sms {
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

/** `gatewayUrl` carries Kannel's `username`, `password` and `from` in its query. */
export function createKannelSender(gatewayUrl: string, timeoutMs = 5000): SmsSender {
  return {
    async send({ to, text }) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      try {
        const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
        await response.body?.cancel();
        if (response.status !== 202) {
          throw Object.assign(new Error('Kannel did not answer 202.'), { code: response.status });
        }
      } catch (error) {
        throw new UnavailableError('sms', error);
      }
    },
  };
}
