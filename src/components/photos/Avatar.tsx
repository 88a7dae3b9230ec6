import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { TextSpan } from '../AppText';
import { Photo } from './Photo';

interface AvatarProps {
  name: string;
  path: string | null | undefined;
  size?: number;
  /** A shop's id. Without a photo a shop shows its cloth pattern, and a person their initial. */
  patternSeed?: string;
}

const createStyles = defineStyles(({ colors, radii }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brandWash,
  },
}));

export function Avatar({ name, path, size = 44, patternSeed }: AvatarProps): ReactElement {
  const style = [useStyles(createStyles).disc, { width: size, height: size }];
  if (path || patternSeed) {
    return <Photo path={path} patternSeed={patternSeed} thumbnail isPrivate style={style} />;
  }
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={style}>
      <TextSpan
        weight="bold"
        tone="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4 }}
      >
        {initial}
      </TextSpan>
    </View>
  );
}
