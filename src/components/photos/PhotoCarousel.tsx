import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { ClothPattern } from '../ClothPattern';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';
import { configureSwipe, MIN_SWIPE_DISTANCE } from './swipeGesture';

interface PhotoCarouselProps {
  paths: string[];
  label: string;
  patternSeed: string;
  isPrivate?: boolean;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  frame: {
    aspectRatio: 10 / 7,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.sunken,
  },
  slide: { width: '100%', height: '100%', borderRadius: 0 },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));

export function PhotoCarousel({
  paths,
  label,
  patternSeed,
  isPrivate,
}: PhotoCarouselProps): ReactElement {
  const styles = useStyles(createStyles);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const pressStartX = useRef(0);

  function openViewer(index: number, pressEndX: number): void {
    // The slide moves with the pointer, so a swipe can also end as a press.
    if (Math.abs(pressEndX - pressStartX.current) > MIN_SWIPE_DISTANCE) return;
    setViewerIndex(index);
  }

  if (paths.length === 0) {
    return (
      <View style={styles.frame}>
        <ClothPattern seed={patternSeed} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <Carousel
        data={paths}
        loop={false}
        renderWindowSize={3}
        onConfigurePanGesture={configureSwipe}
        onSnapToItem={setCurrentIndex}
        style={styles.slide}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`${label}, photo ${index + 1} of ${paths.length}`}
            onPressIn={(event) => {
              pressStartX.current = event.nativeEvent.pageX;
            }}
            onPress={(event) => openViewer(index, event.nativeEvent.pageX)}
            style={styles.slide}
          >
            <Photo
              path={item}
              patternSeed={patternSeed}
              isPrivate={isPrivate}
              style={styles.slide}
            />
          </Touchable>
        )}
      />
      <PhotoCounter index={currentIndex} count={paths.length} style={styles.counter} />
      <PhotoViewer
        paths={paths}
        index={viewerIndex}
        isPrivate={isPrivate}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}
