import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { Notice } from '@components/ui/Notice';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import type { Schemas } from '@models/apiTypes';
import type { RiskSignal } from '@models/review';
import { describeRiskSignal } from '../reviewText';

interface RiskSignalsNoticeProps {
  signals: RiskSignal[];
  /** Adds a link to each provider that shares an identifier or a photo. */
  hasLinks?: boolean;
}

export function RiskSignalsNotice({ signals, hasLinks }: RiskSignalsNoticeProps): ReactNode {
  const { t } = useTranslation('review');
  if (signals.length === 0) {
    return null;
  }
  return (
    <Notice icon={Flag} color="warning" title={t('signals.title', { count: signals.length })}>
      <Column gap={8}>
        {signals.map((signal, index) => (
          <Column key={index} gap={6}>
            <Text variant="bodySmall">{describeRiskSignal(signal)}</Text>
            {hasLinks && signal.kind === 'duplicate' && (
              <ProviderLinks providers={signal.providers} />
            )}
          </Column>
        ))}
      </Column>
    </Notice>
  );
}

function ProviderLinks({ providers }: { providers: Schemas['DuplicateProvider'][] }): ReactNode {
  const navigateOrPop = useNavigateOrPop();
  return (
    <Row gap={6} wraps>
      {providers.map(({ id: providerId, businessName }) => (
        <Chip
          key={providerId}
          role="button"
          icon={ArrowUpRight}
          label={businessName}
          onPress={() => navigateOrPop('ReviewerProvider', { providerId })}
        />
      ))}
    </Row>
  );
}
