import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getDefaultDueDate } from '../../../domain/dueDates';
import type { OrderMove } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { useServices } from '../../context/ServicesContext';
import { useOrderChange } from '../../hooks/orders/useOrderChange';
import { getLocalUris } from '../../utils/draftPhoto';
import { AppText } from '../AppText';
import { NoteFields, QuoteFields } from './MoveFields';
import { createMoveFormSchema } from './moveFormValues';
import { getMovePrompt, isDestructiveMove } from './moveText';
import { OrderSheet } from './OrderSheet';
import { getShopToday } from './shopDates';

interface MoveSheetProps {
  order: Order;
  move: OrderMove;
  onClose: () => void;
}

/** Confirms a shop's move with an optional note and photo. A quote also takes its terms. */
export function MoveSheet({ order, move, onClose }: MoveSheetProps): ReactElement {
  const { photos } = useServices();
  const change = useOrderChange(order.id, onClose);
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

  // The sheet also unmounts without `onClose`, when a change behind it rules out `move`.
  useEffect(
    () => () => getLocalUris(getValues('photos')).forEach((uri) => void photos.deletePhoto(uri)),
    [getValues, photos],
  );

  return (
    <OrderSheet
      order={order}
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      submitButton={{
        label: submitLabel,
        variant: isDestructiveMove(move) ? 'danger' : 'primary',
        busy: change.isPending,
        onPress: handleSubmit((fields) => change.run({ ...fields, version: order.version })),
      }}
    >
      <AppText variant="small" tone="inkSoft">
        {message}
      </AppText>
      {isQuote && <QuoteFields control={control} order={order} />}
      <NoteFields control={control} startsCollapsed={isQuote || move.to === 'delivered'} />
    </OrderSheet>
  );
}
