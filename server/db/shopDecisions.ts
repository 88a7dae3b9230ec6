import type { ShopDecision } from '../../domain/verification';
import type { Queryable } from './database';

export async function insertShopDecision(
  tx: Queryable,
  shopId: string,
  verifierId: string,
  input: ShopDecision,
  now: Date,
): Promise<void> {
  const reason = input.decision === 'approve' ? null : input.reason;
  await tx.query(
    `INSERT INTO shop_decisions (shop_id, shop_version, verifier_id, decision, reason, decided_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [shopId, input.version, verifierId, input.decision, reason, now],
  );
}
