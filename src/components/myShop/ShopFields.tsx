import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits';
import { CATEGORIES, SHOP_TYPES, type ShopProfile } from '../../../domain/shops';
import { CATEGORY_LABELS, SHOP_TYPE_LABELS } from '../../utils/labels';
import { Card, CardHeader } from '../Card';
import { MultiChipGroup } from '../ChipGroup';
import { DateField } from '../DateField';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { LocationPicker } from '../map/LocationPicker';
import { PhotoField } from '../photos/PhotoField';
import { SegmentedControl } from '../SegmentedControl';
import { StitchDivider } from '../StitchDivider';
import { HoursEditor } from './HoursEditor';
import type { ShopFormValues } from './shopFormValues';

const TYPE_OPTIONS = SHOP_TYPES.map((value) => ({ value, label: SHOP_TYPE_LABELS[value] }));
const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

interface FieldsProps {
  control: Control<ShopFormValues, unknown, ShopProfile>;
}

export function AboutFields({ control }: FieldsProps): ReactElement {
  const type = useController({ control, name: 'type' });
  const categories = useController({ control, name: 'categories' });
  const photos = useController({ control, name: 'photoUrls' });
  return (
    <Card>
      <CardHeader icon="storefront-outline" title="About the shop" />
      <FormTextField
        control={control}
        name="name"
        label="Shop name"
        maxLength={LIMITS.shopNameLength}
        autoCapitalize="words"
      />
      <Field label="Type">
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      </Field>
      <Field label="Specialities" error={categories.fieldState.error?.message}>
        <MultiChipGroup
          label="Specialities"
          options={CATEGORY_OPTIONS}
          values={categories.field.value}
          onChange={categories.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What are you known for?"
        maxLength={LIMITS.shopDescriptionLength}
        multiline
      />
      <PhotoField
        label="Photos"
        hint="Show your best work. The first photo is the cover."
        value={photos.field.value}
        onChange={photos.field.onChange}
        error={photos.fieldState.error?.message}
        maxCount={LIMITS.shopPhotoCount}
        hasCover
      />
    </Card>
  );
}

export function LocationFields({ control }: FieldsProps): ReactElement {
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  return (
    <Card>
      <CardHeader icon="location-outline" title="Where to find you" />
      <LocationPicker
        value={
          lat.field.value === undefined ? null : { lat: lat.field.value, lng: lng.field.value }
        }
        onChange={(position) => {
          lat.field.onChange(position.lat);
          lng.field.onChange(position.lng);
        }}
        error={lat.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="areaLabel"
        label="Area"
        placeholder="e.g. Liberty Market, Lahore"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="displayPhone"
        label="Public phone (optional)"
        hint="Shown on your profile, and never in chat."
        placeholder="e.g. 0300 1234567"
        inputMode="tel"
      />
    </Card>
  );
}

export function ScheduleFields({ control, today }: FieldsProps & { today: string }): ReactElement {
  const hours = useController({ control, name: 'hours' });
  const bookedUntil = useController({ control, name: 'bookedUntil' });
  return (
    <Card>
      <CardHeader icon="time-outline" title="Hours" />
      <HoursEditor value={hours.field.value} onChange={hours.field.onChange} />
      <StitchDivider />
      <DateField
        label="Booked until"
        placeholder="Taking orders now"
        hint="Customers see that you are busy until then, and can still book."
        value={bookedUntil.field.value ?? null}
        minimumDate={today}
        onChange={bookedUntil.field.onChange}
        onClear={() => bookedUntil.field.onChange(null)}
        error={bookedUntil.fieldState.error?.message}
      />
    </Card>
  );
}
