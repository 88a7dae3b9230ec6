import type { AxiosInstance } from 'axios';
import type { ShopCard } from '../../../domain/shops';
import type { ShopSearchQuery } from '../../../domain/shopSearch';
import type { Page } from '../../../domain/wire';

export interface SearchApi {
  listShops(query: ShopSearchQuery): Promise<Page<ShopCard>>;
}

export function createSearchApi(http: AxiosInstance): SearchApi {
  return {
    async listShops(query) {
      const params = { ...query, cells: query.cells.join() };
      return (await http.get<Page<ShopCard>>('/shops', { params })).data;
    },
  };
}
