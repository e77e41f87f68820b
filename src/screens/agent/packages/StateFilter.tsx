import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@components/ui/ChoiceChips';
import type { PackageState } from '@models/package';
import type { PackageCounts, StoredPackageState } from '@models/packageSummary';

const STATES: StoredPackageState[] = [
  'returned',
  'draft',
  'queued',
  'submitted',
  'in_review',
  'approved',
  'rejected',
];

interface StateFilterProps {
  counts: PackageCounts;
  totalCount: number;
  selectedState: PackageState | undefined;
  onSelect: (state: PackageState | undefined) => void;
}

export function StateFilter({
  counts,
  totalCount,
  selectedState,
  onSelect,
}: StateFilterProps): ReactNode {
  const { t } = useTranslation(['packages', 'common']);
  const choices = [
    { value: undefined, label: `${t('all')} ${totalCount}` },
    ...STATES.map((state) => ({
      value: state,
      label: `${t(`common:packageState.${state}`)} ${counts[state] ?? 0}`,
    })),
  ];
  return <ChoiceChips choices={choices} selectedValue={selectedState} onSelect={onSelect} />;
}
