import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@components/ui/Icon';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { formatDay, formatTime } from '@i18n/format';
import { isRevisitOverdue, type Revisit } from '@models/revisit';
import { getDayIndex } from '@utils/time';

/** The trailing part of a row: the time, and below it whether the revisit is done or overdue. */
export function RevisitTime({ revisit, now }: { revisit: Revisit; now: number }): ReactNode {
  const { t } = useTranslation('revisits');
  const isToday = getDayIndex(revisit.dueAt) === getDayIndex(now);
  return (
    <Column gap={2} align="flex-end">
      <Text variant="bodySemiBold" color={revisit.done ? 'textTertiary' : 'textPrimary'}>
        {formatTime(revisit.dueAt)}
      </Text>
      {revisit.done && (
        <Text variant="captionSemiBold" color="success">
          {t('done')}
        </Text>
      )}
      {isRevisitOverdue(revisit, now) && (
        <Row gap={3}>
          <Icon icon={ClockAlert} size={13} color="warning" />
          <Text variant="captionSemiBold" color="warning">
            {isToday ? t('overdue') : formatDay(revisit.dueAt, now)}
          </Text>
        </Row>
      )}
    </Column>
  );
}
