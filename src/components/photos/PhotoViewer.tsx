import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { darkTheme, defineStyles } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { Photo } from './Photo';
import { PhotoCounter } from './PhotoCounter';
import { configureSwipe } from './swipeGesture';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  paths: string[];
  /** The photo to open at, or null while the viewer is closed. */
  index: number | null;
  isPrivate?: boolean;
  onClose: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  backdrop: { flex: 1, backgroundColor: darkTheme.colors.page },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
}));

export function PhotoViewer({ index, ...viewerProps }: PhotoViewerProps): ReactNode {
  return index === null ? null : <OpenPhotoViewer index={index} {...viewerProps} />;
}

function OpenPhotoViewer({
  paths,
  index: initialIndex,
  isPrivate,
  onClose,
}: PhotoViewerProps & { index: number }): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal
      aria-label="Photo viewer"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop}>
        <Carousel
          data={paths}
          defaultIndex={initialIndex}
          loop={false}
          scrollEnabled={!isZoomed}
          renderWindowSize={3}
          onConfigurePanGesture={configureSwipe}
          onSnapToItem={setCurrentIndex}
          style={{ width, height }}
          renderItem={({ item, index }) => (
            <ZoomView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <Photo
                path={item}
                label={`Photo ${index + 1} of ${paths.length}`}
                isPrivate={isPrivate}
                contentFit="contain"
                style={styles.photo}
              />
            </ZoomView>
          )}
        />
        <View style={[styles.toolbar, { top: insets.top }]}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
          <PhotoCounter index={currentIndex} count={paths.length} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
