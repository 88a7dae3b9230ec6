import { createHmac, randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeVerification,
  type Contact,
  type SignInResult,
} from '../../domain/auth';
import { createSession } from '../db/sessions';
import { deleteCode, recordCodeAttempt, storeCode, type HashedCode } from '../db/signInCodes';
import { findOrCreateUser } from '../db/users';
import { createFieldRefusal, createRateRefusal } from '../errors';
import type { Services } from './services';

function computeKeyedHash(authSecret: string, text: string): string {
  return createHmac('sha256', authSecret).update(text).digest('base64url');
}

function hashCode(authSecret: string, { email, phone }: Contact, code: string): HashedCode {
  const contactHash = computeKeyedHash(authSecret, `contact:${email ?? phone}`);
  return { contactHash, codeHash: computeKeyedHash(authSecret, `code:${contactHash}:${code}`) };
}

async function deliverCode(
  { mail, sms }: Services,
  { email, phone }: Contact,
  code: string,
): Promise<void> {
  const text = `${code} is your Turpai code. It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`;
  if (email) await mail.send({ to: email, subject: 'Your Turpai sign-in code', text });
  if (phone) await sms?.send({ to: phone, text });
}

export async function sendSignInCode(
  services: Services,
  contact: Contact,
  clientAddress: string,
): Promise<void> {
  const { db, authSecret, rates, limiters, getNow } = services;
  if (contact.phone && !services.sms) {
    throw createFieldRefusal('phone', 'Sign-in by phone is not available. Use your e-mail.');
  }
  await limiters.codesPerAddress.consume(computeKeyedHash(authSecret, `address:${clientAddress}`));

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hashedCode = hashCode(authSecret, contact, code);
  const cooldownMs = rates.codeCooldownSeconds * 1000;
  await limiters.codesPerContact.consume(hashedCode.contactHash);
  try {
    if (!(await storeCode(db, hashedCode, cooldownMs, getNow()))) {
      const message = `Please wait ${rates.codeCooldownSeconds} seconds between codes.`;
      throw createRateRefusal(message, cooldownMs);
    }
    await deliverCode(services, contact, code);
  } catch (error) {
    // A code that was never sent starts no cooldown and does not count.
    await deleteCode(db, hashedCode);
    await limiters.codesPerContact.refund(hashedCode.contactHash);
    throw error;
  }
}

export async function verifySignInCode(
  services: Services,
  { code, ...contact }: CodeVerification,
): Promise<SignInResult> {
  const { db, authSecret, rates, limiters, getNow } = services;
  const now = getNow();
  const hashedCode = hashCode(authSecret, contact, code);

  // Both counters commit before the comparison, so parallel guesses cannot exceed either limit.
  const attemptNumber = await recordCodeAttempt(db, hashedCode.contactHash, now);
  if (attemptNumber === undefined) {
    throw createFieldRefusal('code', 'That code has expired. Ask for a new one.');
  }
  if (attemptNumber > rates.attemptsPerCode) {
    throw createFieldRefusal(
      'code',
      `A code allows ${rates.attemptsPerCode} tries. Ask for a new one.`,
    );
  }
  await limiters.wrongCodes.consume(hashedCode.contactHash);

  const result = await db.runTransaction(async (tx) => {
    if (!(await deleteCode(tx, hashedCode))) {
      throw createFieldRefusal('code', 'That code is not right. Check it and try again.');
    }
    const user = await findOrCreateUser(tx, contact, now);
    return { accessToken: await createSession(tx, user.id, now), user };
  });
  await limiters.wrongCodes.refund(hashedCode.contactHash);
  return result;
}
