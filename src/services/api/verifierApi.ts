import type { AxiosInstance } from 'axios';
import type { ManagedShop, ShopDecision, VerifierShopsQuery } from '../../../domain/verification';
import type { Page } from '../../../domain/wire';

export interface VerifierApi {
  listShops(query: VerifierShopsQuery): Promise<Page<ManagedShop>>;
  getShop(shopId: string): Promise<ManagedShop>;
  decideShop(shopId: string, decision: ShopDecision): Promise<ManagedShop>;
}

function getShopPath(shopId: string): string {
  return `/verifier/shops/${encodeURIComponent(shopId)}`;
}

export function createVerifierApi(http: AxiosInstance): VerifierApi {
  return {
    listShops: async (query) =>
      (await http.get<Page<ManagedShop>>('/verifier/shops', { params: query })).data,
    getShop: async (shopId) => (await http.get<ManagedShop>(getShopPath(shopId))).data,
    decideShop: async (shopId, decision) =>
      (await http.post<ManagedShop>(getShopPath(shopId), decision)).data,
  };
}
