import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/ui/Card';
import { SectionHeader } from '@components/ui/SectionHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useOperator } from '@hooks/queries/useOperator';
import { PROVIDER_NOTICE_VERSION } from '@i18n/locales/en/editor';

const SECTIONS = ['controller', 'purpose', 'recipients', 'retention', 'rights'] as const;

/** The full notice to which the provider consents. */
export function ProviderNotice(): ReactNode {
  const { t } = useTranslation('editor');
  const operator = useOperator();
  if (!operator) {
    return <ListSkeleton rowCount={SECTIONS.length} />;
  }
  return (
    <Card>
      <SectionHeader
        title={t('notice.title')}
        detail={t('notice.version', { version: PROVIDER_NOTICE_VERSION })}
      />
      {SECTIONS.map((section) => (
        <Column key={section} gap={2}>
          <Text variant="labelSemiBold">{t(`notice.${section}.title`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`notice.${section}.message`, operator)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
