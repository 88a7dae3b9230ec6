import type { AxiosInstance } from 'axios';
import { createAuthApi, type AuthApi } from './authApi';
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
}

export function createApi(http: AxiosInstance): Api {
  return {
    auth: createAuthApi(http),
    users: createUsersApi(http),
    verifier: createVerifierApi(http),
    myShop: createMyShopApi(http),
    media: createMediaApi(http),
  };
}
