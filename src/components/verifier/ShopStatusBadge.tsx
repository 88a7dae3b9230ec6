import type { ReactElement } from 'react';
import type { ShopState } from '../../../domain/verification';
import { VERIFICATION_LABELS } from '../../utils/labels';
import { Badge, VerifiedBadge } from '../Badge';

export function ShopStatusBadge({ shop }: { shop: ShopState }): ReactElement {
  if (shop.pendingChange) return <Badge label="Profile change" tone="caution" />;
  if (shop.verification === 'pending') return <Badge label="New shop" tone="clay" />;
  if (shop.verification === 'verified') return <VerifiedBadge />;
  return <Badge label={VERIFICATION_LABELS[shop.verification]} tone="critical" />;
}
