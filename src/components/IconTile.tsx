import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 36,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { colors, radii } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'circle' ? radii.pill : radii.sm,
        backgroundColor: colors[`${tone}Wash`],
      }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}
