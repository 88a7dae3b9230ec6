import type { Queryable } from './database';

/** Called in the transaction that deletes the account. */
export async function eraseMessagesBySender(tx: Queryable, senderId: string): Promise<void> {
  await tx.query('UPDATE messages SET text = NULL, image_url = NULL WHERE sender_id = $1', [
    senderId,
  ]);
}
