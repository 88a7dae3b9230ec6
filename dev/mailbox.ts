import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { CODE_LENGTH } from '../domain/auth';
import type { MailSender } from '../server/services/mail';
import type { SmsSender } from '../server/services/sms';
import type { ReceivedCode } from './panel/panelData';

const KEPT_CODE_COUNT = 20;
const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

interface Mailbox {
  url: string;
  sender: MailSender & SmsSender;
}

/** Stands in for SMTP and SMS: prints each sign-in code, and lists them on loopback at /codes. */
export async function startMailbox(corsOrigins: string[]): Promise<Mailbox> {
  let codes: ReceivedCode[] = [];
  const app = new Hono().use(cors({ origin: corsOrigins })).get('/codes', (c) => c.json(codes));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sender: {
      async send({ to, text }) {
        const code = CODE_PATTERN.exec(text)?.[0] ?? text;
        const received = { recipient: to, code, receivedAt: new Date().toISOString() };
        codes = [received, ...codes].slice(0, KEPT_CODE_COUNT);
        console.log(`Sign-in code for ${to}: ${code}`);
      },
    },
  };
}
