import type { AxiosInstance } from 'axios';
import type {
  BookingInput,
  DueDateChange,
  MeasurementAddition,
  Order,
  OrderCounts,
  OrdersQuery,
  OrderSummary,
  StatusChangeInput,
} from '../../../domain/orders';
import type { Page } from '../../../domain/wire';

export interface OrdersApi {
  listOrders(query: OrdersQuery): Promise<Page<OrderSummary>>;
  getCounts(): Promise<OrderCounts>;
  getOrder(orderId: string): Promise<Order>;
  /** Idempotent by `booking.clientId`. */
  bookOrder(booking: BookingInput): Promise<Order>;
  changeStatus(orderId: string, change: StatusChangeInput): Promise<Order>;
  updateOrder(orderId: string, change: DueDateChange | MeasurementAddition): Promise<Order>;
}

function getOrderPath(orderId: string): string {
  return `/orders/${encodeURIComponent(orderId)}`;
}

export function createOrdersApi(http: AxiosInstance): OrdersApi {
  return {
    listOrders: async (query) =>
      (await http.get<Page<OrderSummary>>('/orders', { params: query })).data,
    getCounts: async () => (await http.get<OrderCounts>('/orders/counts')).data,
    getOrder: async (orderId) => (await http.get<Order>(getOrderPath(orderId))).data,
    bookOrder: async (booking) => (await http.post<Order>('/orders', booking)).data,
    changeStatus: async (orderId, change) =>
      (await http.post<Order>(`${getOrderPath(orderId)}/status`, change)).data,
    updateOrder: async (orderId, change) =>
      (await http.patch<Order>(getOrderPath(orderId), change)).data,
  };
}
