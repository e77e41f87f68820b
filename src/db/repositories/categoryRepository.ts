import type { Executor } from '@db/database';
import { categories } from '@db/schema/categories';
import type { Category } from '@models/category';

export function listCategories(executor: Executor): Promise<Category[]> {
  return executor.select().from(categories).orderBy(categories.sortOrder);
}
