import type { AxiosInstance } from 'axios';
import type { ShopProfile } from '../../../domain/shops';
import type { ManagedShop } from '../../../domain/verification';
import { hasErrorStatus } from './http';

export interface MyShopApi {
  /** Resolves to null until the owner has saved a profile. */
  getShop(): Promise<ManagedShop | null>;
  saveProfile(profile: ShopProfile): Promise<ManagedShop>;
}

export function createMyShopApi(http: AxiosInstance): MyShopApi {
  return {
    async getShop() {
      try {
        return (await http.get<ManagedShop>('/shops/mine')).data;
      } catch (error) {
        if (hasErrorStatus(error, 404)) return null;
        throw error;
      }
    },
    saveProfile: async (profile) => (await http.put<ManagedShop>('/shops/mine', profile)).data,
  };
}
