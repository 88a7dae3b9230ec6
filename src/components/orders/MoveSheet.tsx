import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getDefaultDueDate } from '../../../domain/dueDates';
import type { OrderMove } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getLocalUris } from '../../utils/draftPhoto';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OfflineBanner } from '../OfflineBanner';
import { Sheet } from '../Sheet';
import { NoteFields, QuoteFields } from './MoveFields';
import { createMoveFormSchema } from './moveForm';
import { getMovePrompt, isDestructiveMove } from './moveText';
import { getShopToday } from './shopDates';
import { useOrderChange } from './useOrderChange';

interface MoveSheetProps {
  order: Order;
  move: OrderMove;
  onClose: () => void;
}

/** Confirms a shop's move with an optional note and photo. A quote also takes its terms. */
export function MoveSheet({ order, move, onClose }: MoveSheetProps): ReactElement {
  const { photos } = useServices();
  const isOffline = useIsOffline();
  const { title, message, submitLabel } = getMovePrompt(move);
  const isQuote = move.to === 'quoted';
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(createMoveFormSchema(order)),
    defaultValues: {
      status: move.to,
      version: order.version,
      note: '',
      photos: [],
      ...(isQuote && {
        quotePkr: String(order.quotePkr ?? ''),
        dueDate: getDefaultDueDate(order, getShopToday(order)),
      }),
    },
  });

  function closeSheet(): void {
    getLocalUris(getValues('photos')).forEach((uri) => void photos.deletePhoto(uri));
    onClose();
  }

  const change = useOrderChange(order.id, closeSheet);
  // The customer may add measurements while the sheet is open, which must not void the form.
  const submitMove = handleSubmit((fields) => change.run({ ...fields, version: order.version }));

  return (
    <Sheet visible title={title} isDirty={formState.isDirty} onClose={closeSheet}>
      <AppText variant="small" tone="inkSoft">
        {message}
      </AppText>
      {isQuote && <QuoteFields control={control} order={order} />}
      <NoteFields control={control} startsCollapsed={isQuote || move.to === 'delivered'} />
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
