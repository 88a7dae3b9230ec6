import type { ReactElement } from 'react';
import type { ReviewedProfile } from '../../../domain/verification';
import { CATEGORY_LABELS, SHOP_TYPE_LABELS } from '../../utils/labels';
import type { ColorName } from '../../utils/theme';
import { AppText } from '../AppText';
import { PhotoStrip } from '../photos/PhotoStrip';

export type ProfileField = Exclude<keyof ReviewedProfile, 'lat' | 'lng'> | 'pin';

export const PROFILE_FIELD_LABELS: Record<ProfileField, string> = {
  name: 'Shop name',
  type: 'Type',
  categories: 'Specialities',
  description: 'Description',
  photoUrls: 'Photos',
  areaLabel: 'Area',
  pin: 'Map pin',
  displayPhone: 'Public phone',
};

interface ProfileValueProps {
  profile: ReviewedProfile;
  field: ProfileField;
  tone?: ColorName;
}

function formatField(profile: ReviewedProfile, field: ProfileField): string | null {
  switch (field) {
    case 'type':
      return SHOP_TYPE_LABELS[profile.type];
    case 'categories':
      return profile.categories.map((category) => CATEGORY_LABELS[category]).join(', ');
    case 'pin':
      return `${profile.lat.toFixed(5)}, ${profile.lng.toFixed(5)}`;
    case 'photoUrls':
      return null;
    default:
      return profile[field];
  }
}

export function ProfileValue({ profile, field, tone }: ProfileValueProps): ReactElement {
  if (field === 'photoUrls' && profile.photoUrls.length > 0) {
    return <PhotoStrip paths={profile.photoUrls} label="Shop photo" isPrivate />;
  }
  const text = formatField(profile, field);
  return (
    <AppText selectable tone={text ? tone : 'inkFaint'}>
      {text || 'None'}
    </AppText>
  );
}
