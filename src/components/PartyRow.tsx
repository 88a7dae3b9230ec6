import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Avatar } from './photos/Avatar';

interface PartyRowProps {
  name: string;
  detail: string;
  photoUrl?: string | null;
  shopId?: string;
  /** By default `detail` is truncated to one line. */
  wrapDetail?: boolean;
  right?: ReactNode;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));

/** The avatar and name of a customer or, with `shopId`, a shop. */
export function PartyRow({
  name,
  detail,
  photoUrl,
  shopId,
  wrapDetail = false,
  right,
}: PartyRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Avatar name={name} path={photoUrl} patternSeed={shopId} />
      <View style={styles.text}>
        <AppText variant="section" align="left" numberOfLines={2}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          tone="inkFaint"
          align="left"
          numberOfLines={wrapDetail ? undefined : 1}
        >
          {detail}
        </AppText>
      </View>
      {right}
    </View>
  );
}
