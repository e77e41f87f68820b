import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui/Badge';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import type { Schemas } from '@models/apiTypes';
import { PACKAGE_STEPS, type PackageStep } from '@models/package';
import { findLatestEvent, type PackageReview } from '@models/review';
import { describeIdentityChange } from '../reviewText';
import { sectionStyles } from './sectionStyles';

/** Lists the steps that changed, and those that the reviewer asked for and that did not. */
export function ChangesSection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const { changes } = review;
  const returnEvent = findLatestEvent(review, 'returned');
  if (!changes || !returnEvent) {
    return null;
  }
  const steps = PACKAGE_STEPS.filter(
    (step) => changes.steps.includes(step) || returnEvent.steps.includes(step),
  );
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={RefreshCw} color="info" />}
        title={t('changes.title')}
        subtitle={t('changes.returnedFor', { reason: returnEvent.reason ?? '' })}
      />
      {steps.map((step) => (
        <StepChangeRow key={step} step={step} changes={changes} />
      ))}
      {steps.length === 0 && (
        <Text variant="bodySmall" color="warning" style={sectionStyles.row}>
          {t('changes.nothing')}
        </Text>
      )}
    </RowGroup>
  );
}

interface StepChangeRowProps {
  step: PackageStep;
  changes: Schemas['ResubmissionChanges'];
}

function StepChangeRow({ step, changes }: StepChangeRowProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const formatCategories = useCategoryFormatter();
  const describeCategories = (key: 'added' | 'removed', categoryIds: string[]) =>
    categoryIds.length > 0 ? [t(`changes.${key}`, { names: formatCategories(categoryIds) })] : [];
  const detailsByStep: Partial<Record<PackageStep, string[]>> = {
    identity: changes.identity.map(describeIdentityChange),
    categories: [
      ...describeCategories('added', changes.addedCategoryIds),
      ...describeCategories('removed', changes.removedCategoryIds),
    ],
  };
  return (
    <Column gap={4} style={sectionStyles.row}>
      <Row>
        <Text variant="bodySemiBold" style={sectionStyles.fill}>
          {t(`common:packageStep.${step}`)}
        </Text>
        {changes.steps.includes(step) ? (
          <Badge icon={Check} color="info" label={t('changes.changed')} />
        ) : (
          <Badge icon={TriangleAlert} color="warning" label={t('changes.unchanged')} />
        )}
      </Row>
      {detailsByStep[step]?.map((detail) => (
        <Text key={detail} variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      ))}
    </Column>
  );
}
