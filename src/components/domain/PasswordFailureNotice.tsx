import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus, NetworkError } from '@api/errors';
import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Notice } from '@components/ui/Notice';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useNow } from '@hooks/useNow';
import { describeError } from '@services/describeError';
import { LockoutError, WrongPasswordError } from '@services/session/passwordErrors';
import { SECOND_MS } from '@utils/time';

interface PasswordFailureNoticeProps {
  /** The rejection of the latest password attempt, if any. */
  error: unknown;
  onLockoutEnd: () => void;
}

export function PasswordFailureNotice({
  error,
  onLockoutEnd,
}: PasswordFailureNoticeProps): ReactNode {
  const { t } = useTranslation('auth');
  if (!error) {
    return null;
  }
  if (error instanceof LockoutError) {
    return <LockoutCountdown lockedUntil={error.lockedUntil} onEnd={onLockoutEnd} />;
  }
  if (error instanceof NetworkError) {
    return <Notice icon={CloudOff} title={t('unreachable')} message={describeError(error)} />;
  }
  if (error instanceof WrongPasswordError) {
    const count = error.remainingAttemptCount;
    const message = count === null ? t('refusedHint') : t('remainingAttempts', { count });
    return <Notice icon={CircleAlert} color="error" title={t('refused')} message={message} />;
  }
  const message = hasStatus(error, 429) ? t('rateLimited') : describeError(error);
  return <Notice icon={CircleAlert} color="error" message={message} />;
}

/** "14:05" */
function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

function LockoutCountdown({
  lockedUntil,
  onEnd,
}: {
  lockedUntil: number;
  onEnd: () => void;
}): ReactNode {
  const { t } = useTranslation('auth');
  const secondCount = Math.max(0, Math.ceil((lockedUntil - useNow(SECOND_MS)) / SECOND_MS));

  useEffect(() => {
    if (secondCount === 0) {
      onEnd();
    }
  }, [onEnd, secondCount]);

  return (
    <Card>
      <Row>
        <IconTile icon={LockKeyhole} color="warning" />
        <Column role="alert" gap={2} fills>
          <Text variant="bodySemiBold">{t('lockout.title')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('lockout.message')}
          </Text>
        </Column>
        <Text role="timer" variant="monospace" color="warning">
          {formatCountdown(secondCount)}
        </Text>
      </Row>
    </Card>
  );
}
