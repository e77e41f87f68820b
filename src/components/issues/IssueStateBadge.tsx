import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui/Badge';
import type { IssueDisplayState } from '@models/issue';
import { ISSUE_STATE_APPEARANCES } from './issueAppearances';

export function IssueStateBadge({ state }: { state: IssueDisplayState }): ReactNode {
  const { t } = useTranslation('issues');
  return <Badge {...ISSUE_STATE_APPEARANCES[state]} label={t(`states.${state}`)} />;
}
