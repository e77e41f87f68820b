import Locate from 'lucide-react-native/icons/locate';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@components/ui/ProgressBar';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { ACCURACY_WAIT_SECONDS, type CheckInState } from '@models/visit';
import { FixSummary } from './FixSummary';
import { StatusPanel } from './StatusPanel';

interface WaitingPanelProps {
  state: CheckInState;
  remainingSeconds: number;
}

export function WaitingPanel({ state, remainingSeconds }: WaitingPanelProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const hasFix = 'fix' in state;
  const status = hasFix ? 'low_accuracy' : 'locating';
  const countdownLabel = t('secondsLeft', { count: remainingSeconds });
  return (
    <StatusPanel
      icon={hasFix ? Satellite : Locate}
      color="info"
      title={t(`states.${status}.title`)}
      subtitle={hasFix && <FixSummary state={state} />}
      message={t(`states.${status}.message`)}
    >
      <Column gap={8}>
        <ProgressBar label={countdownLabel} fraction={remainingSeconds / ACCURACY_WAIT_SECONDS} />
        <Text variant="labelSemiBold" color="textSecondary">
          {countdownLabel}
        </Text>
      </Column>
    </StatusPanel>
  );
}
