import { Image, type ImageSource } from 'expo-image';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { useStyles } from '../../hooks/useStyles';
import { isServerPath } from '../../utils/draftPhoto';
import { defineStyles } from '../../utils/theme';
import { ClothPattern } from '../ClothPattern';
import { Icon } from '../Icon';

interface PhotoProps {
  /** A server path or a local file's URI. */
  path: string | null | undefined;
  /** Without a label the photo is decorative. */
  label?: string;
  thumbnail?: boolean;
  /** Sends the access token, and keeps the image out of the disk cache. */
  isPrivate?: boolean;
  /** Chooses the cloth pattern that is drawn when there is no photo, or it fails to load. */
  patternSeed?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

type PhotoImageProps = Omit<PhotoProps, 'label' | 'style'>;

const createStyles = defineStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
}));

// Memoised, because expo-image loads again whenever its source object changes.
const PhotoImage = memo(function PhotoImage({
  path,
  thumbnail,
  isPrivate,
  patternSeed,
  contentFit,
}: PhotoImageProps): ReactElement {
  const { api } = useServices();
  const accessToken = useSession()?.accessToken;
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<{ source: ImageSource; wasOffline: boolean }>();

  const source = useMemo((): ImageSource | null => {
    if (!path) return null;
    if (!isServerPath(path)) return { uri: path };
    return {
      uri: api.media.getImageUrl(path, thumbnail ? 'thumbnail' : 'full'),
      headers: isPrivate ? { Authorization: `Bearer ${accessToken}` } : undefined,
    };
  }, [api, path, thumbnail, isPrivate, accessToken]);

  // A failed image is retried when connectivity changes.
  if (failure && failure.wasOffline !== isOffline) setFailure(undefined);

  if (!source || failure?.source === source) {
    if (!patternSeed) return <Icon name="image-outline" tone="inkFaint" />;
    return <ClothPattern seed={patternSeed} repeatCount={thumbnail ? 2 : 4} />;
  }
  return (
    <Image
      accessibilityLabel=""
      source={source}
      recyclingKey={path}
      contentFit={contentFit}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      draggable={false}
      onError={() => setFailure({ source, wasOffline: isOffline })}
      style={StyleSheet.absoluteFill}
    />
  );
});

export function Photo({ label, style, ...imageProps }: PhotoProps): ReactElement {
  const styles = useStyles(createStyles);
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.frame, style]}>
      <PhotoImage {...imageProps} />
    </View>
  );
}
