import type { ReactElement } from 'react';
import { getOpenState } from '../../domain/hours';
import type { ShopCard } from '../../domain/shops';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { formatNextChange } from '../utils/formatHours';
import { TextSpan } from './AppText';

interface OpenStatusProps {
  shop: Pick<ShopCard, 'hours' | 'utcOffsetMinutes'>;
}

/** "Open until 2 am" or "Closed, opens 2:30 pm", as a run inside `AppText`. */
export function OpenStatus({ shop }: OpenStatusProps): ReactElement {
  const openState = getOpenState(shop, useCurrentMinute());
  const { isOpen } = openState;
  return (
    <TextSpan>
      <TextSpan tone={isOpen ? 'good' : 'critical'} weight="semibold">
        {isOpen ? 'Open' : 'Closed'}
      </TextSpan>
      {`${isOpen ? '' : ','} ${formatNextChange(openState)}`}
    </TextSpan>
  );
}
