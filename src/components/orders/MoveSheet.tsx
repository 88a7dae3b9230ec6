import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { getDefaultDueDate } from '../../../domain/dueDates';
import { LIMITS } from '../../../domain/limits';
import type { OrderMove } from '../../../domain/orderMoves';
import { statusChangeSchema, type Order } from '../../../domain/orders';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getLocalUris, uploadedPathsSchema } from '../../utils/draftPhoto';
import { formatWeekdayDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { FormTextField } from '../FormTextField';
import { OfflineBanner } from '../OfflineBanner';
import { PhotoField } from '../photos/PhotoField';
import { Sheet } from '../Sheet';
import { getMovePrompt, isDestructiveMove } from './moveText';
import { createPastDateCheck, getShopToday } from './shopDates';
import { useOrderChange } from './useOrderChange';

interface MoveSheetProps {
  order: Order;
  move: OrderMove;
  onClose: () => void;
}

/** Confirms a shop's move with an optional note and photo. A quote also takes its terms. */
export function MoveSheet({ order, move, onClose }: MoveSheetProps): ReactElement {
  const { deletePhoto } = useServices().photos;
  const isOffline = useIsOffline();
  const { title, message, submitLabel } = getMovePrompt(move);
  const isQuote = move.to === 'quoted';
  const today = getShopToday(order);
  const defaultDueDate = getDefaultDueDate(order, today);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(
      statusChangeSchema.safeExtend({
        dueDate: statusChangeSchema.shape.dueDate.superRefine(createPastDateCheck(order)),
        photos: uploadedPathsSchema,
      }),
    ),
    defaultValues: {
      status: move.to,
      version: order.version,
      note: '',
      photos: [],
      ...(isQuote && { quotePkr: String(order.quotePkr ?? ''), dueDate: defaultDueDate }),
    },
  });

  function closeSheet(): void {
    getLocalUris(getValues('photos')).forEach((uri) => void deletePhoto(uri));
    onClose();
  }

  const change = useOrderChange(order.id, closeSheet);
  const submitMove = handleSubmit(({ photos, ...fields }) =>
    change.run({ ...fields, version: order.version, photoUrl: photos[0] }),
  );

  return (
    <Sheet visible title={title} isDirty={formState.isDirty} onClose={closeSheet}>
      <AppText variant="small" tone="inkSoft">
        {message}
      </AppText>
      {isQuote && (
        <>
          <FormTextField
            control={control}
            name="quotePkr"
            label="Price"
            prefix="Rs"
            inputMode="numeric"
          />
          <Controller
            control={control}
            name="dueDate"
            render={({ field, fieldState }) => (
              <DateField
                label="Due date"
                placeholder="Optional"
                value={field.value ?? null}
                minimumDate={today}
                hint={
                  order.wantedBy
                    ? `The customer wants it by ${formatWeekdayDate(order.wantedBy)}.`
                    : undefined
                }
                error={fieldState.error?.message}
                onChange={field.onChange}
                // The server fills an empty date with the default, so clearing it would mislead.
                onClear={defaultDueDate ? undefined : () => field.onChange(null)}
              />
            )}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        maxLength={LIMITS.noteLength}
        multiline
      />
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotoField
            label="Photo"
            maxCount={1}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <OfflineBanner detail="You can send this when you’re back." />
      <Button
        label={submitLabel}
        variant={isDestructiveMove(move) ? 'danger' : 'primary'}
        busy={change.isPending}
        disabled={isOffline}
        onPress={submitMove}
      />
    </Sheet>
  );
}
