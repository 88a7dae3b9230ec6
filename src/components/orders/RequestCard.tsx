import type { ReactElement } from 'react';
import type { OrderParty } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatWeekdayDate } from '../../utils/formatDate';
import { CATEGORY_LABELS } from '../../utils/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { PartyRow } from '../PartyRow';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Touchable } from '../Touchable';

/** The other party, and what the customer asked for. */
export function RequestCard({ order, party }: { order: Order; party: OrderParty }): ReactElement {
  const navigation = useAppNavigation();
  const { shopId, description, referencePhotoUrls, wantedBy, dueDate, deliveryNote } = order;
  const category = CATEGORY_LABELS[order.category];
  return (
    <Card>
      {party === 'shop' ? (
        <PartyRow name={order.customerName} detail={category} />
      ) : (
        <Touchable onPress={() => navigation.navigate('ShopProfile', { shopId })}>
          <PartyRow
            name={order.shopName}
            detail={category}
            photoUrl={order.shopPhotoUrl}
            shopId={shopId}
            right={<Icon name="chevron-forward" size={18} tone="inkFaint" />}
          />
        </Touchable>
      )}
      {description ? <AppText selectable>{description}</AppText> : null}
      {referencePhotoUrls.length > 0 && (
        <PhotoStrip paths={referencePhotoUrls} label="Reference photo" isPrivate />
      )}
      {wantedBy && dueDate && wantedBy !== dueDate ? (
        <Field label="Wanted by">
          <AppText>{formatWeekdayDate(wantedBy)}</AppText>
        </Field>
      ) : null}
      {deliveryNote ? (
        <Field label="Deliver to">
          <AppText selectable>{deliveryNote}</AppText>
        </Field>
      ) : null}
    </Card>
  );
}
