import type { RawData } from 'ws';
import { z } from 'zod';
import { clientEventSchema, type ClientEvent } from '../../../domain/socketEvents';
import { advanceReadSeq, isThreadParty } from '../../db/threads';
import { createNotFoundRefusal, Refusal } from '../../errors';
import { parseInput } from '../../http/validation';
import type { Services } from '../services';
import type { Connection } from './connection';
import { createErrorEvent } from './errorEvents';
import { MessageIntake } from './messageIntake';
import type { MessageWriter } from './messageWriter';

// Lets the app tell which of its messages was invalid.
const clientIdHolderSchema = z.object({ clientId: z.string() });

function parseFrame(data: RawData, isBinary: boolean): unknown {
  if (isBinary) throw new Refusal(400, 'malformed', 'Send events as text frames.');
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new Refusal(400, 'malformed', 'The event is not valid JSON.');
  }
}

async function markThreadRead(
  { db, limiters }: Services,
  userId: string,
  { threadId, seq }: Extract<ClientEvent, { type: 'read' }>,
): Promise<void> {
  await limiters.calls.consume(userId);
  if (await advanceReadSeq(db, userId, threadId, seq)) return;
  if (!(await isThreadParty(db, userId, threadId))) throw createNotFoundRefusal('chat');
}

/** The returned handler answers every failure with an error event, and never rejects. */
export function createFrameHandler(
  services: Services,
  writer: MessageWriter,
  connection: Connection,
): (data: RawData, isBinary: boolean) => Promise<void> {
  const intake = new MessageIntake(connection, writer, services.limiters);

  return async (data, isBinary) => {
    // Frames keep arriving until the peer answers a close, for example after a sign-out.
    if (!connection.isOpen()) return;
    let json: unknown;
    try {
      json = parseFrame(data, isBinary);
      const event = parseInput(clientEventSchema, json);
      if (event.type === 'message') intake.receiveMessage(event);
      else if (event.type === 'ping') connection.sendEvent({ type: 'pong' });
      else await markThreadRead(services, connection.session.userId, event);
    } catch (error) {
      if (!(error instanceof Refusal)) services.logger.error({ err: error }, 'Socket event failed');
      const clientId = clientIdHolderSchema.safeParse(json).data?.clientId;
      connection.sendEvent(createErrorEvent(error, clientId));
    }
  };
}
