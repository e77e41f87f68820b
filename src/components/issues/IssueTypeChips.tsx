import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { Row } from '@components/ui/Stack';
import { ISSUE_TYPES, type IssueType } from '@models/issue';
import { ISSUE_TYPE_ICONS } from './issueAppearances';

interface IssueTypeChipsProps {
  selectedType: IssueType | null | undefined;
  onSelect: (type: IssueType) => void;
  /** Chips that precede the types. */
  children?: ReactNode;
}

export function IssueTypeChips({
  selectedType,
  onSelect,
  children,
}: IssueTypeChipsProps): ReactNode {
  const { t } = useTranslation('issues');
  return (
    <Row role="radiogroup" gap={8} wraps>
      {children}
      {ISSUE_TYPES.map((type) => (
        <Chip
          key={type}
          icon={ISSUE_TYPE_ICONS[type]}
          label={t(`types.${type}`)}
          isSelected={selectedType === type}
          onPress={() => onSelect(type)}
        />
      ))}
    </Row>
  );
}
