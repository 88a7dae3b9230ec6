import type { AxiosInstance } from 'axios';
import { createAuthApi, type AuthApi } from './authApi';
import { createMeasurementsApi, type MeasurementsApi } from './measurementsApi';
import { createNotificationsApi, type NotificationsApi } from './notificationsApi';
import { createOrdersApi, type OrdersApi } from './ordersApi';
import { createReviewsApi, type ReviewsApi } from './reviewsApi';
import { createSearchApi, type SearchApi } from './searchApi';
import { createShopsApi, type ShopsApi } from './shopsApi';
import { createThreadsApi, type ThreadsApi } from './threadsApi';
import { createUsersApi, type UsersApi } from './usersApi';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createMyShopApi, type MyShopApi } from './myShopApi';
import { createVerifierApi, type VerifierApi } from './verifierApi';

export interface Api {
  auth: AuthApi;
  users: UsersApi;
  verifier: VerifierApi;
  myShop: MyShopApi;
  media: MediaApi;
  orders: OrdersApi;
  measurements: MeasurementsApi;
  search: SearchApi;
  shops: ShopsApi;
  reviews: ReviewsApi;
  threads: ThreadsApi;
  notifications: NotificationsApi;
}

export function createApi(http: AxiosInstance): Api {
  return {
    auth: createAuthApi(http),
    users: createUsersApi(http),
    verifier: createVerifierApi(http),
    myShop: createMyShopApi(http),
    media: createMediaApi(http),
    orders: createOrdersApi(http),
    measurements: createMeasurementsApi(http),
    search: createSearchApi(http),
    shops: createShopsApi(http),
    reviews: createReviewsApi(http),
    threads: createThreadsApi(http),
    notifications: createNotificationsApi(http),
  };
}
