import type { ReactElement } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits';
import { DELIVERY_METHODS, type Booking } from '../../../domain/orders';
import type { Shop } from '../../../domain/shops';
import { CATEGORY_LABELS, CATEGORY_SHORT_LABELS } from '../../utils/labels';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { DateField } from '../DateField';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { ProfilePicker } from '../measurements/ProfilePicker';
import { DELIVERY_LABELS } from '../orders/orderDescriptions';
import { getShopToday } from '../orders/shopDates';
import { PhotoField } from '../photos/PhotoField';
import { SegmentedControl } from '../SegmentedControl';
import type { BookingFormValues } from './bookingFormValues';

/** On a small phone, each full category label takes a row of its own. */
const MAX_FULL_LABEL_COUNT = 2;
const FABRIC_OPTIONS = [
  { value: 'customer', label: 'I provide it' },
  { value: 'shop', label: 'Shop provides it' },
] as const;
const DELIVERY_OPTIONS = DELIVERY_METHODS.map((value) => ({
  value,
  label: DELIVERY_LABELS[value],
}));

interface BookingFieldsProps {
  control: Control<BookingFormValues, unknown, Booking>;
  shop: Shop;
}

export function GarmentFields({ control, shop }: BookingFieldsProps): ReactElement {
  const category = useController({ control, name: 'category' });
  const photos = useController({ control, name: 'referencePhotoUrls' });
  const labels =
    shop.categories.length > MAX_FULL_LABEL_COUNT ? CATEGORY_SHORT_LABELS : CATEGORY_LABELS;
  const categoryOptions = shop.categories.map((value) => ({ value, label: labels[value] }));
  return (
    <Card>
      <Field label="Category" error={category.fieldState.error?.message}>
        <ChipGroup
          label="Category"
          options={categoryOptions}
          value={category.field.value ?? undefined}
          onChange={category.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="description"
        label="What should be made?"
        placeholder="The garment, its colour, the neck and sleeves…"
        maxLength={LIMITS.orderDescriptionLength}
        multiline
      />
      <PhotoField
        label="Reference photos"
        maxCount={LIMITS.referencePhotoCount}
        value={photos.field.value}
        error={photos.fieldState.error?.message}
        onChange={photos.field.onChange}
      />
    </Card>
  );
}

export function FitAndFabricFields({ control }: Pick<BookingFieldsProps, 'control'>): ReactElement {
  const profile = useController({ control, name: 'measurementProfileId' });
  const fabric = useController({ control, name: 'fabricSource' });
  const profileId = profile.field.value ?? null;
  return (
    <Card>
      <Field
        label="Measurements"
        hint={
          profileId
            ? 'The shop gets a copy with this order.'
            : 'You can add them later, before cutting.'
        }
      >
        <ProfilePicker profileId={profileId} onChange={profile.field.onChange} />
      </Field>
      <Field label="Fabric">
        <SegmentedControl
          label="Fabric"
          options={FABRIC_OPTIONS}
          value={fabric.field.value}
          onChange={fabric.field.onChange}
        />
      </Field>
    </Card>
  );
}

export function HandoverFields({ control, shop }: BookingFieldsProps): ReactElement {
  const wantedBy = useController({ control, name: 'wantedBy' });
  const delivery = useController({ control, name: 'delivery' });
  const { errors } = useFormState({ control, name: 'deliveryNote' });
  return (
    <Card>
      <DateField
        label="Wanted by"
        placeholder="Any date"
        value={wantedBy.field.value ?? null}
        minimumDate={getShopToday(shop)}
        error={wantedBy.fieldState.error?.message}
        onChange={wantedBy.field.onChange}
        onClear={() => wantedBy.field.onChange(null)}
      />
      <SegmentedControl
        label="Pickup or delivery"
        options={DELIVERY_OPTIONS}
        value={delivery.field.value}
        onChange={delivery.field.onChange}
      />
      {(delivery.field.value === 'delivery' || errors.deliveryNote) && (
        <FormTextField
          control={control}
          name="deliveryNote"
          label="Deliver to"
          placeholder="Address or directions (optional)"
          maxLength={LIMITS.noteLength}
          multiline
        />
      )}
    </Card>
  );
}
