import {
  addFavorite,
  listFavorites,
  listStores,
  removeFavorite,
  type StoreList,
} from '@loyalty/contract/stores';
import { request } from '@/api/request';

export const fetchStores = (): Promise<StoreList> => request(listStores);

export const fetchFavoriteIds = async (): Promise<string[]> =>
  (await request(listFavorites)).items.map(({ storeId }) => storeId);

export const saveFavorite = (id: string, isFavorite: boolean): Promise<unknown> =>
  request(isFavorite ? addFavorite : removeFavorite, { params: { id } });
