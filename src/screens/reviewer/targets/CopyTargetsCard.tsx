import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { copyPreviousTargets, type ProgressScope } from '@api/endpoints/targets';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import { formatMonth } from '@i18n/format';
import { offsetMonth } from '@models/progress';

export function CopyTargetsCard({
  scope,
  agentCount,
}: {
  scope: ProgressScope;
  agentCount: number;
}): ReactNode {
  const { t } = useTranslation('targets');
  const showToast = useToast();
  const copy = useRemoteMutation(copyPreviousTargets, {
    onSuccess: (saved) =>
      showToast({ kind: 'success', message: t('form.saved', { count: saved.agentCount }) }),
  });
  return (
    <Card>
      <Column gap={2}>
        <Text variant="bodySemiBold">{t('copy.title', { count: agentCount })}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('copy.message')}
        </Text>
      </Column>
      <Button
        variant="secondary"
        isCompact
        icon={Copy}
        label={t('copy.action', { month: formatMonth(offsetMonth(scope.month, -1)) })}
        isLoading={copy.isPending}
        onPress={() => copy.mutate(scope)}
      />
    </Card>
  );
}
