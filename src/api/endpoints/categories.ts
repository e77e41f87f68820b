import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import type { Category } from '@models/category';

export async function fetchCategories(api: ApiClient): Promise<Category[]> {
  const { items } = await api.request<Schemas['CategoryList']>({ url: '/categories' });
  return items;
}
