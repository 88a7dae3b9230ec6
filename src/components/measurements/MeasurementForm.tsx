import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits';
import {
  looksLikeInches,
  MEASUREMENT_FIELDS,
  measurementProfileSchema,
  type MeasurementField,
  type MeasurementProfile,
  type MeasurementProfileFields,
  type MeasurementProfileInput,
  type MeasurementUnit,
} from '../../../domain/measurements';
import { useServices } from '../../context/ServicesContext';
import { PROFILES_KEY } from '../../hooks/measurements/useMeasurementProfiles';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../utils/toast';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Field';
import { FormLayout } from '../FormLayout';
import { FormTextField } from '../FormTextField';
import { SegmentedControl } from '../SegmentedControl';
import { DeleteProfileButton } from './DeleteProfileButton';
import { KeypadExtras } from './KeypadExtras';
import { InchesHint, LengthFields } from './LengthFields';
import {
  getMeasurementFormValues,
  switchUnit,
  type MeasurementFormValues,
  type UnitSwitch,
} from './measurementFormValues';

const UNIT_OPTIONS = [
  { value: 'in', label: 'Inches' },
  { value: 'cm', label: 'cm' },
] as const;

const formSchema = z
  .transform((values: MeasurementFormValues): MeasurementProfileInput => values)
  .pipe(measurementProfileSchema);

/** Creates a profile, or edits `profile`. */
export function MeasurementForm({ profile }: { profile?: MeasurementProfile }): ReactElement {
  const { api } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getMeasurementFormValues(profile),
    mode: 'onTouched',
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const unit = useWatch({ control, name: 'unit' });
  const { discardDialog, allowLeave } = useLeaveGuard(isDirty);
  const [clientId] = useState(randomUUID);
  const [activeField, setActiveField] = useState<MeasurementField | null>(null);
  const [lastSwitch, setLastSwitch] = useState<UnitSwitch | null>(null);

  function closeEditor(): void {
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  const save = useAction(
    (fields: MeasurementProfileFields) =>
      profile
        ? api.measurements.updateProfile(profile.id, fields)
        : api.measurements.createProfile({ ...fields, clientId }),
    {
      async onSuccess(saved) {
        // Awaited, so that the previous screen never shows the old values.
        await queryClient.invalidateQueries({ queryKey: PROFILES_KEY });
        closeEditor();
        const detail = looksLikeInches(saved.unit, saved)
          ? 'These look like inches. Check the unit before you book.'
          : undefined;
        showToast('Measurements saved', { type: detail ? 'info' : 'success', detail });
      },
    },
  );

  function convertValues(selectedUnit: MeasurementUnit): void {
    if (selectedUnit === unit) return;
    const unitSwitch = switchUnit(form.getValues(), lastSwitch);
    setLastSwitch(unitSwitch);
    form.reset(unitSwitch.after, {
      keepDefaultValues: true,
      keepIsSubmitted: true,
      keepTouched: true,
      keepFieldsRef: true,
    });
    void form.trigger(MEASUREMENT_FIELDS);
  }

  function relabelAsInches(): void {
    setLastSwitch(null);
    form.setValue('unit', 'in', { shouldDirty: true });
  }

  const footer = (
    <>
      <InchesHint control={control} onUseInches={relabelAsInches} />
      <BottomBar
        secondary={activeField && <KeypadExtras form={form} field={activeField} unit={unit} />}
      >
        <Button
          label="Save"
          busy={save.isPending}
          disabled={isOffline}
          onPress={form.handleSubmit(save.run)}
        />
      </BottomBar>
    </>
  );

  return (
    <FormLayout footer={footer}>
      <Card>
        <FormTextField
          control={control}
          name="label"
          label="Profile name"
          placeholder="Me, Ammi, Son…"
          maxLength={LIMITS.measurementLabelLength}
          autoCapitalize="words"
          onFocus={() => setActiveField(null)}
        />
        <Field label="Unit" hint="Fill in only the measurements you know.">
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={convertValues}
          />
        </Field>
      </Card>
      <LengthFields control={control} onFieldFocus={setActiveField} />
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label="Notes for the tailor"
          placeholder="Loose fit, side pockets…"
          maxLength={LIMITS.noteLength}
          multiline
          onFocus={() => setActiveField(null)}
        />
      </Card>
      {profile && <DeleteProfileButton profileId={profile.id} onDeleted={closeEditor} />}
      {discardDialog}
    </FormLayout>
  );
}
