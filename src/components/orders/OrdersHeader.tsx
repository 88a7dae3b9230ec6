import type { ReactElement, ReactNode } from 'react';
import type { OrderGroup } from '../../../domain/orders';
import type { Option } from '../ChipGroup';
import { NotificationBell } from '../notifications/NotificationBell';
import { SegmentedControl } from '../SegmentedControl';
import { TabHeader } from '../TabHeader';

interface OrdersHeaderProps {
  group: OrderGroup;
  activeCount: number | undefined;
  onSelectGroup: (group: OrderGroup) => void;
  children?: ReactNode;
}

export function OrdersHeader({
  group,
  activeCount,
  onSelectGroup,
  children,
}: OrdersHeaderProps): ReactElement {
  const options: Option<OrderGroup>[] = [
    { value: 'active', label: activeCount ? `Active ${activeCount}` : 'Active' },
    { value: 'past', label: 'Past' },
  ];
  const controls = (
    <>
      <SegmentedControl
        label="Orders to show"
        compact
        options={options}
        value={group}
        onChange={onSelectGroup}
      />
      <NotificationBell />
    </>
  );
  return (
    <TabHeader title="Orders" right={controls}>
      {children}
    </TabHeader>
  );
}
