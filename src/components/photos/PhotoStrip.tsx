import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  paths: string[];
  /** Names one photo, such as "Reference photo". */
  label: string;
  isPrivate?: boolean;
  size?: number;
}

const createStyles = defineStyles(({ spacing }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({ paths, label, isPrivate, size = 64 }: PhotoStripProps): ReactElement {
  const styles = useStyles(createStyles);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View style={styles.strip}>
      {paths.map((path, index) => (
        <Touchable
          key={path}
          aria-label={paths.length > 1 ? `${label} ${index + 1}` : label}
          onPress={() => setViewerIndex(index)}
        >
          <Photo
            path={path}
            thumbnail
            isPrivate={isPrivate}
            style={{ width: size, height: size }}
          />
        </Touchable>
      ))}
      <PhotoViewer
        paths={paths}
        index={viewerIndex}
        isPrivate={isPrivate}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}
