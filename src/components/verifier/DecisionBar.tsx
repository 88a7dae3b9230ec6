import { useState, type ReactNode } from 'react';
import {
  getAllowedDecisions,
  type ManagedShop,
  type ShopDecision,
} from '../../../domain/verification';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../utils/toast';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { ReasonSheet } from './ReasonSheet';

const SUCCESS_MESSAGES = { approve: 'Approved', reject: 'Rejected', revoke: 'Badge revoked' };

interface DecisionBarProps {
  shop: ManagedShop;
  onDecided: () => void;
}

function describeRefusal(
  shop: ManagedShop,
  refusal: 'reject' | 'revoke',
): { title: string; consequence: string } {
  if (refusal === 'revoke') {
    return {
      title: 'Revoke badge',
      consequence: 'The shop leaves Discover. Its orders and chats continue.',
    };
  }
  return shop.pendingChange
    ? { title: 'Reject change', consequence: 'The shop stays listed as it was last approved.' }
    : {
        title: 'Reject shop',
        consequence: 'The shop is not listed. Its owner can submit it again.',
      };
}

export function DecisionBar({ shop, onDecided }: DecisionBarProps): ReactNode {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const [refusal, setRefusal] = useState<'reject' | 'revoke' | null>(null);
  const decide = useAction((input: ShopDecision) => api.verifier.decideShop(shop.id, input), {
    invalidates: [['verifier'], ['shops']],
    onSuccess(_, { decision }) {
      setRefusal(null);
      showToast(`${SUCCESS_MESSAGES[decision]}. The owner has been told.`, { detail: shop.name });
      onDecided();
    },
  });

  const allowedDecisions = getAllowedDecisions(shop);
  if (allowedDecisions.length === 0) return null;

  const { version } = shop;
  const refusalButtons = allowedDecisions
    .filter((decision) => decision !== 'approve')
    .map((decision) => (
      <Button
        key={decision}
        label={decision === 'reject' ? 'Reject' : 'Revoke'}
        variant="dangerSecondary"
        disabled={isOffline || decide.isPending}
        onPress={() => setRefusal(decision)}
      />
    ));

  return (
    <>
      {allowedDecisions.includes('approve') ? (
        <BottomBar secondary={refusalButtons}>
          <Button
            label="Approve"
            busy={decide.isPending && !refusal}
            disabled={isOffline}
            onPress={() => decide.run({ decision: 'approve', version })}
          />
        </BottomBar>
      ) : (
        <BottomBar>{refusalButtons}</BottomBar>
      )}
      {refusal && (
        <ReasonSheet
          {...describeRefusal(shop, refusal)}
          busy={decide.isPending}
          onSubmit={(reason) => decide.run({ decision: refusal, version, reason })}
          onClose={() => setRefusal(null)}
        />
      )}
    </>
  );
}
