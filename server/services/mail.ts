import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { createFieldRefusal, UnavailableError } from '../errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
// The enhanced status codes for "bad destination address". Other 5xx replies are our own fault.
const UNKNOWN_RECIPIENT_REPLY = /^5\d\d[ -]5\.1\.[1-3]\b/;

async function throwAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw Object.assign(new Error(`Sending took over ${timeoutMs} ms.`), { code: 'ETIMEDOUT' });
}

/** `timeoutMs` limits each silence of the server, and twice that limits the whole exchange. */
export function createSmtpSender(smtpUrl: string, from: string, timeoutMs = 5000): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    ...(LOOPBACK_HOST.test(new URL(smtpUrl).hostname) ? { ignoreTLS: true } : { requireTLS: true }),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send({ to, subject, text }) {
      try {
        // An address object is never split at commas, as a string would be.
        const delivery = transport.sendMail({ from, to: { name: '', address: to }, subject, text });
        await Promise.race([delivery, throwAfterTimeout(2 * timeoutMs)]);
      } catch (error) {
        if (UNKNOWN_RECIPIENT_REPLY.test((error as { response?: string }).response ?? '')) {
          throw createFieldRefusal(
            'email',
            'That e-mail address does not exist. Check its spelling.',
          );
        }
        throw new UnavailableError('mail', error);
      }
    },
  };
}
