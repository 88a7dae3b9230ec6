import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { drawClothPattern } from '../utils/clothPattern';

const TILE_SIZE = 100;

interface ClothPatternProps {
  seed: string;
  /** The number of tiles along the longer side. */
  repeatCount?: number;
}

/** Fills its parent with a print chosen by `seed`. */
export function ClothPattern({ seed, repeatCount = 4 }: ClothPatternProps): ReactElement {
  const patternId = useId();
  const xml = useMemo(() => {
    const size = repeatCount * TILE_SIZE;
    return drawClothPattern(seed, { width: size, height: size, tileSize: TILE_SIZE, patternId });
  }, [seed, repeatCount, patternId]);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
