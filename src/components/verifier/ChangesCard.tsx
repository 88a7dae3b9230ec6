import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { getDistanceKm } from '../../../domain/geo';
import { getChangedFields, type ReviewedProfile } from '../../../domain/verification';
import { useStyles } from '../../hooks/useStyles';
import { formatDistance } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card, CardHeader } from '../Card';
import { Field } from '../Field';
import { StitchDivider } from '../StitchDivider';
import { PROFILE_FIELD_LABELS, ProfileValue, type ProfileField } from './ProfileValue';

interface ChangesCardProps {
  approved: ReviewedProfile;
  edited: ReviewedProfile;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  version: { minWidth: 52 },
  value: { flex: 1 },
}));

export function ChangesCard({ approved, edited }: ChangesCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const changedFields = new Set(
    getChangedFields(approved, edited).map((field): ProfileField =>
      field === 'lat' || field === 'lng' ? 'pin' : field,
    ),
  );
  const pinHint = `Moved by ${formatDistance(getDistanceKm(approved, edited))}`;
  return (
    <Card role="group" aria-label="What changes">
      <CardHeader icon="swap-horizontal" title="What changes" />
      {[...changedFields].map((field) => (
        <Fragment key={field}>
          <StitchDivider />
          <Field label={PROFILE_FIELD_LABELS[field]} hint={field === 'pin' ? pinHint : undefined}>
            <View style={styles.row}>
              <AppText tone="inkFaint" style={styles.version}>
                Before
              </AppText>
              <View style={styles.value}>
                <ProfileValue profile={approved} field={field} tone="inkFaint" />
              </View>
            </View>
            <View style={styles.row}>
              <AppText tone="clay" weight="semibold" style={styles.version}>
                After
              </AppText>
              <View style={styles.value}>
                <ProfileValue profile={edited} field={field} />
              </View>
            </View>
          </Field>
        </Fragment>
      ))}
    </Card>
  );
}
