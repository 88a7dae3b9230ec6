import { useState, type ComponentProps, type ReactElement } from 'react';
import type { Order } from '../../../domain/orders';
import { useIsOrderLocked } from '../../hooks/orders/useIsOrderLocked';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { OfflineBanner } from '../OfflineBanner';
import { Sheet } from '../Sheet';
import { buildTimelineRows } from './timelineRows';

interface OrderSheetProps extends Omit<ComponentProps<typeof Sheet>, 'visible'> {
  order: Order;
  submitButton: Omit<ComponentProps<typeof Button>, 'disabled'>;
}

/** A sheet hides the order, so each change made behind it is shown above the submit button. */
export function OrderSheet({
  order,
  submitButton,
  children,
  ...sheetProps
}: OrderSheetProps): ReactElement {
  const isLocked = useIsOrderLocked(order);
  const [initialEntryCount] = useState(order.history.length);
  const changes = buildTimelineRows(order)
    .slice(initialEntryCount, order.history.length)
    .map(({ title, terms }) => (terms ? `${title}: ${terms}` : title));
  return (
    <Sheet visible {...sheetProps}>
      {children}
      {changes.length > 0 && !submitButton.busy && (
        <Banner title="This order has just changed" message={changes.join('\n')} />
      )}
      <OfflineBanner detail="You can send this when you’re back." />
      <Button {...submitButton} disabled={isLocked} />
    </Sheet>
  );
}
