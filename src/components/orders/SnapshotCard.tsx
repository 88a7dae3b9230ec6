import { useState, type ReactElement, type ReactNode } from 'react';
import {
  canAddMeasurements,
  canViewMeasurements,
  type OrderParty,
} from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { useOrderChange } from '../../hooks/orders/useOrderChange';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, CardHeader } from '../Card';
import { MeasurementGrid } from '../measurements/MeasurementGrid';
import { ProfilePicker } from '../measurements/ProfilePicker';

function MeasurementAdditionForm({ order: { id, version } }: { order: Order }): ReactElement {
  const isOffline = useIsOffline();
  const change = useOrderChange(id);
  const [profileId, setProfileId] = useState<string | null>(null);
  return (
    <>
      <AppText variant="small" tone="inkSoft">
        None shared yet. You can add them once, before cutting starts.
      </AppText>
      <ProfilePicker profileId={profileId} onChange={setProfileId} />
      {profileId ? (
        <Button
          label="Share measurements"
          variant="secondary"
          busy={change.isPending}
          disabled={isOffline}
          onPress={() => change.run({ version, measurementProfileId: profileId })}
        />
      ) : null}
    </>
  );
}

export function SnapshotCard({ order, party }: { order: Order; party: OrderParty }): ReactNode {
  const snapshot = order.measurementSnapshot;
  if (!canViewMeasurements(order, party)) return null;
  if (snapshot) {
    return (
      <Card>
        <CardHeader
          title={`Measurements · ${snapshot.label}`}
          icon="body-outline"
          detail="as shared"
        />
        <MeasurementGrid profile={snapshot} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title="Measurements" icon="body-outline" />
      {canAddMeasurements(order, party) ? (
        <MeasurementAdditionForm order={order} />
      ) : (
        <AppText variant="small" tone="inkSoft">
          None shared with this order.
        </AppText>
      )}
    </Card>
  );
}
