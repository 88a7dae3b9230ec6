import type { AxiosInstance } from 'axios';
import { createAuthApi, type AuthApi } from './authApi';
import { createUsersApi, type UsersApi } from './usersApi';

export interface Api {
  auth: AuthApi;
  users: UsersApi;
}

export function createApi(http: AxiosInstance): Api {
  return {
    auth: createAuthApi(http),
    users: createUsersApi(http),
  };
}
