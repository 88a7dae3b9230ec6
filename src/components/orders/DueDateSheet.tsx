import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits';
import { dueDateChangeSchema, type Order } from '../../../domain/orders';
import { useOrderChange } from '../../hooks/orders/useOrderChange';
import { formatWeekdayDate } from '../../utils/formatDate';
import { DateField } from '../DateField';
import { FormTextField } from '../FormTextField';
import { OrderSheet } from './OrderSheet';
import { createPastDateCheck, getShopToday } from './shopDates';

export function DueDateSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const change = useOrderChange(order.id, onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      dueDateChangeSchema.pick({ note: true }).extend({
        dueDate: z.string().min(1, 'Choose the new date.').superRefine(createPastDateCheck(order)),
      }),
    ),
    defaultValues: { dueDate: '', note: '' },
  });
  return (
    <OrderSheet
      order={order}
      title="Move due date"
      isDirty={formState.isDirty}
      onClose={onClose}
      submitButton={{
        label: 'Save new date',
        busy: change.isPending,
        onPress: handleSubmit((fields) => change.run({ ...fields, version: order.version })),
      }}
    >
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            label="New due date"
            value={field.value || null}
            minimumDate={getShopToday(order)}
            hint={
              order.dueDate
                ? `It is now due on ${formatWeekdayDate(order.dueDate)}.`
                : 'It has no due date yet.'
            }
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Reason"
        hint="The customer reads this."
        maxLength={LIMITS.noteLength}
        multiline
      />
    </OrderSheet>
  );
}
