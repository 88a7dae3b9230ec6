import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Avatar } from '../photos/Avatar';

interface PartyRowProps {
  name: string;
  detail: string;
  photoUrl?: string | null;
  shopId?: string;
  hasChevron?: boolean;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));

/** The other party of an order or a booking. */
export function PartyRow({
  name,
  detail,
  photoUrl,
  shopId,
  hasChevron,
}: PartyRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Avatar name={name} path={photoUrl} patternSeed={shopId} />
      <View style={styles.text}>
        <AppText variant="section" align="left" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="inkFaint" align="left" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} tone="inkFaint" />}
    </View>
  );
}
