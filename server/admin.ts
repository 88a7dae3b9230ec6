import { emailSchema } from '../domain/contacts';
import { parseOrderNumber } from '../domain/orders';
import { reasonSchema } from '../domain/text';
import { runCommand } from './command';
import { createDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { findOrderIdByNumber, lockOrder } from './db/orders';
import { recountShopScores } from './db/shopScores';
import { findOrCreateUser, updateUser } from './db/users';
import { ConfigurationError } from './errors';
import { parseInput } from './http/validation';
import { createMediaFiles } from './services/mediaFiles';
import { moveOrder } from './services/orders/orderChanges';
import { purgeExpiredUploads } from './services/uploads';
import { readAdminSettings } from './settings';

const USAGE =
  'Usage: npm run admin -- add-verifier EMAIL | cancel-order NUMBER REASON | recount-scores';

async function addVerifier(db: Database, emailText: string): Promise<string> {
  const email = parseInput(emailSchema, emailText);
  await db.runTransaction(async (tx) => {
    const user = await findOrCreateUser(tx, { email }, new Date());
    if (user.role === 'verifier') return;
    if (user.role) {
      throw new ConfigurationError(`${email} is a ${user.role} account. Use another address.`);
    }
    await updateUser(tx, { ...user, role: 'verifier', displayName: 'Verifier' });
  });
  return `${email} can now sign in as a verifier.`;
}

async function cancelOrder(db: Database, numberText: string, reason: string): Promise<string> {
  const note = parseInput(reasonSchema, reason);
  const number = parseOrderNumber(numberText);
  const orderId = number === null ? undefined : await findOrderIdByNumber(db, number);
  if (!orderId) throw new ConfigurationError(`No order has the number ${numberText}.`);
  await db.runTransaction(async (tx) => {
    const now = new Date();
    const order = await lockOrder(tx, orderId, now);
    await moveOrder({ tx, order, actor: 'operator', now }, { status: 'cancelled', note });
  });
  return `Order #${number} is cancelled.`;
}

async function recountScores(db: Database): Promise<string> {
  await recountShopScores(db, new Date());
  return 'Every shop’s scores are recounted.';
}

function parseTask([name, subject, ...reasonWords]: string[]): (db: Database) => Promise<string> {
  if (name === 'add-verifier' && subject) return (db) => addVerifier(db, subject);
  if (name === 'cancel-order' && subject)
    return (db) => cancelOrder(db, subject, reasonWords.join(' '));
  if (name === 'recount-scores') return recountScores;
  throw new ConfigurationError(USAGE);
}

await runCommand(async () => {
  const runTask = parseTask(process.argv.slice(2));
  const { DATABASE_URL, MEDIA_DIR } = readAdminSettings(process.env);
  await migrateDatabase(DATABASE_URL);
  const db = createDatabase(DATABASE_URL);
  try {
    console.log(await runTask(db));
    // Cancelling a deleted customer's order expires their photos. The hourly job also purges them.
    if (MEDIA_DIR) {
      const mediaFiles = await createMediaFiles(MEDIA_DIR);
      await purgeExpiredUploads({ db, mediaFiles, getNow: () => new Date() });
    }
  } finally {
    await db.close();
  }
});
