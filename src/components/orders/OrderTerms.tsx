import type { ReactElement } from 'react';
import type { OrderParty } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { formatShortDate } from '../../utils/formatDate';
import { StatRow, type Stat } from '../StatRow';
import { DELIVERY_LABELS, formatQuote } from './orderDescriptions';

function getDateStat({ dueDate, wantedBy }: Order): Stat {
  if (dueDate) return { value: formatShortDate(dueDate), label: 'due date' };
  if (wantedBy) return { value: formatShortDate(wantedBy), label: 'wanted by' };
  return { value: 'Not set', label: 'due date' };
}

export function OrderTerms({ order, party }: { order: Order; party: OrderParty }): ReactElement {
  const { quotePkr, delivery, fabricSource } = order;
  return (
    <StatRow
      stats={[
        { value: formatQuote(quotePkr), label: 'price' },
        getDateStat(order),
        {
          value: DELIVERY_LABELS[delivery],
          label: fabricSource === party ? 'your fabric' : `${fabricSource}’s fabric`,
        },
      ]}
    />
  );
}
