import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface ShopMarkerProps {
  shopCount: number;
  isSelected: boolean;
}

const createStyles = defineStyles(({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  single: { width: 30, height: 30, borderColor: colors.brand, backgroundColor: colors.surface },
  cluster: { width: 36, height: 36, borderColor: colors.surface, backgroundColor: colors.brand },
  selected: { width: 42, height: 42, borderColor: colors.surface, backgroundColor: colors.clay },
  // Wider than a cluster, which often covers the dot.
  originHalo: {
    width: 50,
    height: 50,
    borderWidth: 1,
    borderColor: colors.clay,
    backgroundColor: colors.clayWash,
  },
  originDot: { width: 16, height: 16, borderColor: colors.surface, backgroundColor: colors.clay },
}));

export function ShopMarker({ shopCount, isSelected }: ShopMarkerProps): ReactElement {
  const styles = useStyles(createStyles);
  const isCluster = shopCount > 1;
  return (
    <View collapsable={false} style={styles.target}>
      <View
        style={[
          styles.disc,
          isCluster ? styles.cluster : styles.single,
          isSelected && styles.selected,
        ]}
      >
        {isCluster ? (
          <AppText variant="caption" weight="bold" tone="onSolid" allowFontScaling={false}>
            {shopCount}
          </AppText>
        ) : (
          <Icon name="cut" size={isSelected ? 20 : 15} tone={isSelected ? 'onSolid' : 'brand'} />
        )}
      </View>
    </View>
  );
}

export function OriginMarker(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.disc, styles.originHalo]}>
      <View style={[styles.disc, styles.originDot]} />
    </View>
  );
}
