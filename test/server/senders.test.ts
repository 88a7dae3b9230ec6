import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpSender } from '../../server/services/mail';
import { createKannelSender } from '../../server/services/sms';
import { startHalfOpenServer } from '../support/halfOpenServer';
import { startSmtpServer } from '../support/smtpServer';

const MAIL = { to: 'sana@example.com', subject: 'Your code', text: '123456 is your code' };
const SMS = { to: '+923001234567', text: '123456 is your code' };

/** Returns the `host:port` of a local HTTP server. */
async function startHttpServer(handleRequest) {
  const httpServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return `127.0.0.1:${httpServer.address().port}`;
}

describe('the SMTP sender', () => {
  async function connectSender() {
    const smtpServer = await startSmtpServer();
    onTestFinished(smtpServer.close);
    return { smtpServer, sender: createSmtpSender(smtpServer.url, 'Turpai <hello@example.com>') };
  }

  test('delivers to exactly the given address', async () => {
    const { smtpServer, sender } = await connectSender();
    await sender.send(MAIL);
    expect(smtpServer.messages).toEqual([
      { recipients: [MAIL.to], source: expect.stringContaining(MAIL.text) },
    ]);
  });

  test('reports an unknown recipient as invalid input', async () => {
    const { sender } = await connectSender();
    await expect(sender.send({ ...MAIL, to: 'nobody@example.com' })).rejects.toMatchObject({
      status: 400,
    });
  });

  test('times out on a server that never sends its greeting', async () => {
    const sender = createSmtpSender(
      `smtp://${await startHttpServer(() => {})}`,
      'a@example.com',
      100,
    );
    await expect(sender.send(MAIL)).rejects.toMatchObject({ dependency: 'mail' });
  });

  test('times out on a server that never finishes a reply', async () => {
    const host = await startHalfOpenServer((socket) => {
      const timer = setInterval(() => socket.write('250-Please wait\r\n'), 20);
      socket.on('close', () => clearInterval(timer)).write('220 Ready\r\n');
    });
    const sender = createSmtpSender(`smtp://${host}`, 'a@example.com', 200);
    await expect(sender.send(MAIL)).rejects.toMatchObject({ dependency: 'mail' });
  });
});

describe('the Kannel sender', () => {
  test('sends the credentials and keeps the plus sign of the number', async () => {
    const queries = [];
    const host = await startHttpServer((request, response) => {
      queries.push(Object.fromEntries(new URL(request.url, 'http://localhost').searchParams));
      response.writeHead(202).end('0: Accepted for delivery');
    });
    await createKannelSender(
      `http://${host}/cgi-bin/sendsms?username=u&password=p&from=Turpai`,
    ).send(SMS);
    expect(queries).toEqual([{ username: 'u', password: 'p', from: 'Turpai', ...SMS }]);
  });

  test.each([
    ['refuses', (_request, response) => response.writeHead(403).end('Authorization failed')],
    ['hangs', () => {}],
  ])('is unavailable when the gateway %s', async (_name, handleRequest) => {
    const sender = createKannelSender(`http://${await startHttpServer(handleRequest)}/`, 200);
    await expect(sender.send(SMS)).rejects.toMatchObject({ dependency: 'sms' });
  });
});
