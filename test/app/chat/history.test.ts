import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildMessageRows } from '../../../src/components/chat/messageRows';
import { findGap, mergeMessages } from '../../../src/services/chat/history';

const seqBatches = fc.array(fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1 }), {
  minLength: 1,
});

function buildMessage(seq, fields = {}) {
  return {
    seq,
    clientId: `client-${seq}`,
    senderId: 'customer',
    sentAt: '2027-03-05T10:00:00',
    ...fields,
  };
}

function buildRange(firstSeq, count) {
  return Array.from({ length: count }, (_, index) => buildMessage(firstSeq + index));
}

function buildRows(conversation) {
  const defaults = {
    userId: 'customer',
    queuedMessages: [],
    uploadFailures: {},
    unreadRange: { afterSeq: 0, count: 0 },
  };
  return buildMessageRows({ ...defaults, ...conversation });
}

it('holds each message once and in order after filling the gaps of any arrival order', () => {
  fc.assert(
    fc.property(seqBatches, (batches) => {
      let history = batches
        .map((seqs) => seqs.map((seq) => buildMessage(seq)))
        .reduce(mergeMessages, []);
      for (let gap = findGap(history); gap; gap = findGap(history)) {
        history = mergeMessages(history, buildRange(gap.after + 1, gap.count));
      }
      const firstSeq = Math.min(...batches.flat());
      expect(history).toEqual(buildRange(firstSeq, Math.max(...batches.flat()) - firstSeq + 1));
    }),
  );
});

it('marks the user’s messages read up to the other party’s read seq', () => {
  const thread = {
    customerId: 'customer',
    shopOwnerId: 'owner',
    readSeq: { customer: 3, owner: 1 },
  };
  const history = [buildMessage(1), buildMessage(2), buildMessage(3, { senderId: 'owner' })];
  expect(buildRows({ thread, history }).map((row) => row.status)).toEqual(['read', 'sent', null]);
});

it('starts a day at local midnight', () => {
  const times = ['2027-03-05T00:00', '2027-03-05T23:59', '2027-03-06T00:00'];
  const history = times.map((sentAt, index) => buildMessage(index + 1, { sentAt }));
  expect(buildRows({ history }).map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

it('shows one row for a message that is both stored and still queued', () => {
  const queuedMessages = [{ clientId: 'client-1', content: { kind: 'text', text: 'A' } }];
  expect(buildRows({ history: [buildMessage(1)], queuedMessages })).toMatchObject([
    { status: 'sent' },
  ]);
});
