import type { ReactElement } from 'react';
import type { ColorName } from '../../utils/theme';
import { Icon, type IconName } from '../Icon';
import type { DeliveryStatus } from './messageRows';

export const DELIVERY_STATUS_LABELS: Record<DeliveryStatus, string> = {
  pending: 'Pending',
  refused: 'Not sent',
  sent: 'Sent',
  read: 'Read',
};

const DELIVERY_ICONS: Record<DeliveryStatus, IconName> = {
  pending: 'time-outline',
  refused: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

interface DeliveryMarkProps {
  status: DeliveryStatus;
  tone: ColorName;
}

export function DeliveryMark({ status, tone }: DeliveryMarkProps): ReactElement {
  return <Icon name={DELIVERY_ICONS[status]} size={15} tone={tone} />;
}
