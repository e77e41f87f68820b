import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useCallback } from 'react';

import { fetchCategories } from '@api/endpoints/categories';
import { listCategories } from '@db/repositories/categoryRepository';
import { categories } from '@db/schema/categories';
import { useSession } from '@hooks/useServices';
import type { Category } from '@models/category';
import { HOUR_MS } from '@utils/time';
import { queryKeys } from './queryKeys';

const NO_CATEGORIES: Category[] = [];

/** An agent reads the device's copy; a reviewer reads the server's. */
export function useCategories(): Category[] {
  const { agent, api } = useSession();
  const { data = NO_CATEGORIES } = useQuery({
    queryKey: queryKeys.local('categories'),
    queryFn: () => (agent ? listCategories(agent.database.reader) : fetchCategories(api)),
    meta: { tableNames: [getTableName(categories)] },
    staleTime: HOUR_MS,
  });
  return data;
}

/** Returns a function that formats category ids as "Barbing, Hair styling". */
export function useCategoryFormatter(): (categoryIds: string[]) => string {
  const allCategories = useCategories();
  return useCallback(
    (categoryIds) =>
      categoryIds
        .flatMap((id) => allCategories.find((category) => category.id === id)?.name ?? [])
        .join(', '),
    [allCategories],
  );
}
