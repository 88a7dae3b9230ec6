import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { ClothPattern } from '../ClothPattern';

const PATTERN_SEEDS = ['lawn', 'silk', 'ajrak'];
const ICON_SIZE = 72;

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  header: { flexGrow: 1, gap: spacing.xs, paddingBottom: spacing.sm },
  swatches: { flexGrow: 1, minHeight: 112, flexDirection: 'row', gap: spacing.sm },
  swatch: { flex: 1, overflow: 'hidden', borderRadius: radii.lg },
  iconFrame: {
    alignSelf: 'center',
    marginTop: -ICON_SIZE * 0.65,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radii.lg },
  tagline: { alignSelf: 'center', maxWidth: 260 },
}));

export function WelcomeHeader(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.swatches}>
        {PATTERN_SEEDS.map((seed) => (
          <View key={seed} style={styles.swatch}>
            <ClothPattern seed={seed} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.iconFrame}>
        <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
      </View>
      <AppText role="heading" variant="display" align="center">
        Turpai
      </AppText>
      <AppText tone="inkSoft" align="center" style={styles.tagline}>
        Find a trusted tailor nearby, and follow your order stitch by stitch.
      </AppText>
    </View>
  );
}
