import { useQueryClient } from '@tanstack/react-query';
import type { DueDateChange, MeasurementAddition, StatusChangeInput } from '../../../domain/orders';
import { REFUSAL_CODES } from '../../../domain/wire';
import { useServices } from '../../context/ServicesContext';
import { hasErrorCode } from '../../services/api/http';
import { showErrorToast, showToast } from '../../utils/toast';
import { useAction, type Action } from '../useAction';
import { getOrderKey } from './useOrder';

type OrderChange = StatusChangeInput | DueDateChange | MeasurementAddition;

function showChangeError(error: Error): void {
  if (hasErrorCode(error, REFUSAL_CODES.staleVersion)) {
    showToast('This order has just changed', {
      type: 'info',
      detail: 'Check the latest details first.',
    });
  } else {
    showErrorToast(error);
  }
}

/** Sends a change. Whether it succeeds or conflicts, the screen then shows the server's state. */
export function useOrderChange(orderId: string, onChanged?: () => void): Action<OrderChange> {
  const { orders } = useServices().api;
  const queryClient = useQueryClient();
  return useAction(
    (change: OrderChange) =>
      'status' in change
        ? orders.changeStatus(orderId, change)
        : orders.updateOrder(orderId, change),
    {
      invalidates: [['orders'], ['myShop']],
      onSuccess(order) {
        queryClient.setQueryData(getOrderKey(orderId), order);
        onChanged?.();
      },
      onError: showChangeError,
    },
  );
}
