import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UploadState } from '../../hooks/photos/usePhotoUploads';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, MAX_FONT_SCALE } from '../../utils/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

/** Two touch targets high: remove above, and retry or "Make cover" below. */
export const PHOTO_TILE_SIZE = 92;

interface PhotoTileProps {
  source: string;
  /** Counted from 1. */
  position: number;
  upload: UploadState;
  isCover: boolean;
  onMakeCover?: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

const createStyles = defineStyles(({ colors, spacing, radii, sizes }) => ({
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
  scrim: { ...StyleSheet.absoluteFill, borderRadius: radii.sm, backgroundColor: colors.scrim },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
  track: {
    alignSelf: 'stretch',
    height: 8,
    margin: spacing.sm,
    padding: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  progress: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.brand },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  pill: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
  pillText: { paddingHorizontal: spacing.xs },
}));

export function PhotoTile({
  source,
  position,
  upload,
  isCover,
  onMakeCover,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const isUploaded = upload.status === 'uploaded';
  return (
    <View>
      <Photo path={source} label={`Photo ${position}`} thumbnail isPrivate style={styles.photo} />
      {!isUploaded && <View style={styles.scrim} />}
      {upload.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading photo ${position}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(upload.fraction * 100)}
          style={styles.footer}
        >
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${upload.fraction * 100}%` }]} />
          </View>
        </View>
      )}
      {upload.status === 'failed' && (
        <Touchable aria-label={`Retry photo ${position}`} onPress={onRetry} style={styles.footer}>
          <Badge label="Retry" tone="critical" icon="refresh" />
        </Touchable>
      )}
      {isUploaded && isCover && (
        <View style={styles.footer}>
          <Badge label="Cover" tone="clay" icon="star" />
        </View>
      )}
      {isUploaded && !isCover && onMakeCover && (
        <Touchable
          aria-label={`Make cover: photo ${position}`}
          onPress={onMakeCover}
          style={styles.footer}
        >
          <View style={styles.pill}>
            <AppText
              variant="tab"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={styles.pillText}
            >
              Make cover
            </AppText>
          </View>
        </Touchable>
      )}
      <Touchable aria-label={`Remove photo ${position}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.pill}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}
