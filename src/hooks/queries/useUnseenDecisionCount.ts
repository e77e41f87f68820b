import { countUnseenDecisions } from '@db/repositories/packageSummaryRepository';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { useLocalQuery } from './useLocalQuery';

export function useUnseenDecisionCount(): number {
  const { data = 0 } = useLocalQuery({
    key: ['unseenDecisionCount'],
    tables: [packages, providers],
    load: countUnseenDecisions,
  });
  return data;
}
