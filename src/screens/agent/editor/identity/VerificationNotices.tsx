import CloudOff from 'lucide-react-native/icons/cloud-off';
import Loader from 'lucide-react-native/icons/loader';
import Lock from 'lucide-react-native/icons/lock';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@components/ui/Icon';
import { Notice } from '@components/ui/Notice';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useNow } from '@hooks/useNow';
import { useAgentContext } from '@hooks/useServices';
import { formatTimeAgo } from '@i18n/format';
import type { CheckResult } from '@models/identityChecks';

const PROGRESS_ICONS = { checking: Loader, offline: CloudOff, wifi_only: Wifi };

export function VerificationProgress({
  progress,
}: {
  progress: keyof typeof PROGRESS_ICONS;
}): ReactNode {
  const { t } = useTranslation(['verification', 'sync']);
  const { syncEngine } = useAgentContext();
  const sendOnMobileData = {
    label: t('sync:sendOnMobileData'),
    onPress: () => syncEngine.sync({ allowMobileData: true, ignoreBackoff: true }),
  };
  return (
    <Notice
      icon={PROGRESS_ICONS[progress]}
      color={progress === 'checking' ? 'info' : 'textSecondary'}
      title={t(`progress.${progress}.title`)}
      message={t(`progress.${progress}.message`)}
      action={progress === 'wifi_only' ? sendOnMobileData : undefined}
    />
  );
}

/** Shows the time of the latest match or mismatch. */
export function VerificationFootnote({ checks }: { checks: CheckResult[] }): ReactNode {
  const { t } = useTranslation('verification');
  const now = useNow();
  const checkedAt = checks
    .filter(({ status }) => status === 'match' || status === 'mismatch')
    .flatMap((check) => check.checkedAt ?? [])
    .sort()
    .at(-1);
  if (!checkedAt) {
    return null;
  }
  return (
    <Row gap={6}>
      <Icon icon={Lock} color="textTertiary" size={14} />
      <Column fills>
        <Text variant="caption" color="textTertiary">
          {t('checkedAt', { time: formatTimeAgo(checkedAt, now) })}
        </Text>
      </Column>
    </Row>
  );
}
