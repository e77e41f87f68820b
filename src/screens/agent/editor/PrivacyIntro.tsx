import Building2 from 'lucide-react-native/icons/building-2';
import Hand from 'lucide-react-native/icons/hand';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { FieldLabel } from '@components/ui/Field';
import { IconTile } from '@components/ui/IconTile';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useOperator } from '@hooks/queries/useOperator';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import type { PackageDetails } from '@models/package';
import { recordNoticeRead } from '@services/packages/consent';
import { spacing } from '@theme/layout';
import { DeclineSheet } from './consent/DeclineSheet';
import { StepHeading } from './StepHeading';

const TOPICS = [
  { name: 'who', icon: Building2 },
  { name: 'what', icon: IdCard },
  { name: 'why', icon: Lock },
  { name: 'choice', icon: Hand },
] as const;

/** The short notice that precedes the collection of any identity data. */
export function PrivacyIntro({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('editor');
  const operator = useOperator();
  const accept = useLocalMutation(recordNoticeRead);
  const isNarrow = useIsNarrowWindow();
  const [isDeclining, setIsDeclining] = useState(false);
  const footer = (
    <Column gap={4}>
      <Button
        label={t('intro.accept')}
        isLoading={accept.isPending}
        onPress={() => accept.mutate(details.id)}
      />
      <Button
        variant="link"
        label={t('decline.action')}
        onPress={() => setIsDeclining(true)}
        isCompact
      />
    </Column>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('intro.title')} subtitle={details.provider.businessName} />}
      footer={footer}
    >
      <StepHeading title={t('intro.heading')} message={t('intro.message')} />
      {operator ? (
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <Row key={name} align="flex-start" style={styles.topic}>
              <IconTile icon={icon} color="primaryForeground" size={isNarrow ? 28 : undefined} />
              <Column gap={2} fills>
                <FieldLabel>{t(`intro.${name}.title`)}</FieldLabel>
                <Text>{t(`intro.${name}.message`, operator)}</Text>
              </Column>
            </Row>
          ))}
        </RowGroup>
      ) : (
        <ListSkeleton rowCount={TOPICS.length} />
      )}
      <DeclineSheet details={details} isOpen={isDeclining} onClose={() => setIsDeclining(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { padding: spacing.cardPadding } });
