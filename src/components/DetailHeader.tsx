import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface DetailHeaderProps {
  title: string;
  right?: ReactNode;
  /** Defaults to going back in the navigator. */
  onBack?: () => void;
}

const createStyles = defineStyles(({ spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  right: { minWidth: sizes.touchTarget },
}));

export function DetailHeader({ title, right, onBack }: DetailHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
      <AppText
        role="heading"
        variant="header"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.right}>{right}</View>
    </View>
  );
}
