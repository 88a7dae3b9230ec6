import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { usePhotoUploads } from '../../hooks/photos/usePhotoUploads';
import { useStyles } from '../../hooks/useStyles';
import { isServerPath, type DraftPhoto } from '../../utils/draftPhoto';
import { defineStyles, MAX_FONT_SCALE } from '../../utils/theme';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { PHOTO_TILE_SIZE, PhotoTile } from './PhotoTile';

interface PhotoFieldProps {
  label: string;
  value: readonly DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  maxCount: number;
  /** Marks the first photo as the cover, and lets any other replace it. */
  hasCover?: boolean;
  hint?: string;
  error?: string;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addButton: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

/** Picks photos and uploads them at once. Validate `value` with `uploadedPathsSchema`. */
export function PhotoField({
  label,
  value,
  onChange,
  maxCount,
  hasCover = false,
  hint,
  error,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  const { photos } = useServices();
  const { pickPhotos, isPicking, settingsDialog } = usePhotoPicker();
  const { getUploadState, retryUploads } = usePhotoUploads(value, onChange);
  const failure = value.map(getUploadState).find((upload) => upload.status === 'failed');

  // Uploads keep changing `value` while the picker is open.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);

  async function addPhotos(): Promise<void> {
    const localUris = await pickPhotos(maxCount - value.length);
    if (localUris.length === 0) return;
    onChange([...latestValue.current, ...localUris.map((source) => ({ source, path: null }))]);
  }

  function removePhoto(removed: DraftPhoto): void {
    onChange(value.filter((photo) => photo !== removed));
    if (!isServerPath(removed.source)) void photos.deletePhoto(removed.source);
  }

  function makeCover(cover: DraftPhoto): void {
    onChange([cover, ...value.filter((photo) => photo !== cover)]);
  }

  return (
    <Field
      label={label}
      counter={maxCount > 1 ? `${value.length} / ${maxCount}` : undefined}
      hint={hint}
      error={failure?.message ?? error}
    >
      <View style={styles.grid}>
        {value.map((photo, index) => (
          <PhotoTile
            key={photo.source}
            source={photo.source}
            position={index + 1}
            upload={getUploadState(photo)}
            isCover={hasCover && index === 0}
            onMakeCover={hasCover ? () => makeCover(photo) : undefined}
            onRetry={retryUploads}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        {value.length < maxCount && (
          <Touchable
            aria-label="Add photo"
            disabled={isPicking}
            onPress={addPhotos}
            style={styles.addButton}
          >
            {isPicking ? (
              <Spinner aria-hidden />
            ) : (
              <Icon name="camera-outline" size={24} tone="brand" />
            )}
            <AppText
              variant="footnote"
              weight="medium"
              tone="brand"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              Add photo
            </AppText>
          </Touchable>
        )}
      </View>
      {settingsDialog}
    </Field>
  );
}
