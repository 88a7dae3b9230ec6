import type { ReactElement } from 'react';
import { getSubmittedProfile, type ManagedShop } from '../../../domain/verification';
import { Card, CardHeader } from '../Card';
import { Field } from '../Field';
import { PinMap } from '../map/PinMap';
import { HoursCard } from '../shop/HoursCard';
import { PROFILE_FIELD_LABELS, ProfileValue, type ProfileField } from './ProfileValue';

/** Every field of the profile, as it would be listed after approval. */
export function SubmittedProfile({ shop }: { shop: ManagedShop }): ReactElement {
  const profile = getSubmittedProfile(shop);

  function renderFields(fields: ProfileField[]): ReactElement[] {
    return fields.map((field) => (
      <Field key={field} label={PROFILE_FIELD_LABELS[field]}>
        <ProfileValue profile={profile} field={field} />
      </Field>
    ));
  }

  return (
    <>
      <Card>
        <CardHeader icon="storefront-outline" title="About the shop" />
        {renderFields(['name', 'type', 'categories', 'description', 'photoUrls'])}
      </Card>
      <Card>
        <CardHeader icon="location-outline" title="Where to find it" />
        <PinMap position={profile} />
        {renderFields(['areaLabel', 'pin', 'displayPhone'])}
      </Card>
      <HoursCard shop={shop} />
    </>
  );
}
