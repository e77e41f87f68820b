import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IssueTypeChips } from '@components/issues/IssueTypeChips';
import { Chip } from '@components/ui/Chip';
import { ChoiceChips } from '@components/ui/ChoiceChips';
import { IconButton } from '@components/ui/IconButton';
import { Sheet } from '@components/ui/Sheet';
import { useIssueCounts } from '@hooks/queries/useReviewerIssues';
import { ISSUE_STATES, type IssueFilter, type IssueType } from '@models/issue';
import { sumBy } from '@utils/collections';

interface IssueFilterProps {
  filter: IssueFilter;
  onChange: (filter: IssueFilter) => void;
}

export function IssueStateFilter({ filter, onChange }: IssueFilterProps): ReactNode {
  const { t } = useTranslation('issues');
  const { data: counts } = useIssueCounts(filter.type);
  const choices = [undefined, ...ISSUE_STATES].map((state) => {
    const label = t(state ? `states.${state}` : 'review.allStates');
    const count = sumBy(state ? [state] : ISSUE_STATES, (name) => counts?.[name] ?? 0);
    return { value: state, label: counts ? t('review.chipLabel', { label, count }) : label };
  });
  return (
    <ChoiceChips
      choices={choices}
      selectedValue={filter.state}
      onSelect={(state) => onChange({ ...filter, state })}
    />
  );
}

export function IssueTypeFilter({ filter, onChange }: IssueFilterProps): ReactNode {
  const { t } = useTranslation('issues');
  const [isOpen, setIsOpen] = useState(false);
  const selectType = (type?: IssueType) => {
    setIsOpen(false);
    onChange({ ...filter, type });
  };
  return (
    <>
      <IconButton
        icon={ListFilter}
        label={t('review.filterByType')}
        isHighlighted={Boolean(filter.type)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('review.filterByType')}>
        <IssueTypeChips selectedType={filter.type} onSelect={selectType}>
          <Chip label={t('review.allTypes')} isSelected={!filter.type} onPress={selectType} />
        </IssueTypeChips>
      </Sheet>
    </>
  );
}
