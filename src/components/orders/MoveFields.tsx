import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { getDefaultDueDate } from '../../../domain/dueDates';
import { LIMITS } from '../../../domain/limits';
import type { Order, StatusChange } from '../../../domain/orders';
import { formatWeekdayDate } from '../../utils/formatDate';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { FormTextField } from '../FormTextField';
import { PhotoField } from '../photos/PhotoField';
import type { MoveFormValues } from './moveFormValues';
import { getShopToday } from './shopDates';

interface MoveFieldsProps {
  control: Control<MoveFormValues, unknown, StatusChange>;
}

export function QuoteFields({ control, order }: MoveFieldsProps & { order: Order }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const today = getShopToday(order);
  return (
    <>
      <FormTextField
        control={control}
        name="quotePkr"
        label="Price"
        prefix="Rs"
        inputMode="numeric"
      />
      <DateField
        label="Due date"
        placeholder="Optional"
        value={field.value ?? null}
        minimumDate={today}
        hint={order.wantedBy ? `Wanted by ${formatWeekdayDate(order.wantedBy)}.` : undefined}
        error={fieldState.error?.message}
        onChange={field.onChange}
        // The server fills an empty date with the default, so clearing it would mislead.
        onClear={getDefaultDueDate(order, today) ? undefined : () => field.onChange(null)}
      />
    </>
  );
}

export function NoteFields({
  control,
  startsCollapsed,
}: MoveFieldsProps & { startsCollapsed: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'photos' });
  const note = useWatch({ control, name: 'note' });
  // The fields remount when the user returns from another screen, and must not hide their content.
  const [isCollapsed, setIsCollapsed] = useState(
    startsCollapsed && !note && field.value.length === 0,
  );
  if (isCollapsed) {
    return (
      <Button
        label="Add a note or photo"
        icon="add"
        variant="secondary"
        compact
        onPress={() => setIsCollapsed(false)}
      />
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        maxLength={LIMITS.noteLength}
        multiline
      />
      <PhotoField
        label="Photo"
        maxCount={1}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
