import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import { formatPhone } from '@models/phone';
import type { PackageReview } from '@models/review';
import { sectionStyles } from './sectionStyles';

export function BusinessSection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const navigateOrPop = useNavigateOrPop();
  const formatCategories = useCategoryFormatter();
  const { id: providerId, businessName, contactName, phone, address } = review.provider;
  const fields = [
    { label: t('business.name'), value: businessName },
    { label: t('business.categories'), value: formatCategories(review.package.categoryIds) },
    { label: t('business.contactName'), value: contactName },
    { label: t('business.phone'), value: phone && formatPhone(phone) },
    { label: t('business.address'), value: address },
  ];
  return (
    <>
      <SectionHeader
        title={t('business.title')}
        detail={t('business.open')}
        onDetailPress={() => navigateOrPop('ReviewerProvider', { providerId })}
      />
      <RowGroup>
        {fields.map(({ label, value }) => (
          <Row key={label} gap={20} align="baseline" style={sectionStyles.row}>
            <Text variant="label" color="textTertiary">
              {label}
            </Text>
            <Text
              align="right"
              color={value ? 'textPrimary' : 'textTertiary'}
              style={sectionStyles.fill}
            >
              {value || t('business.notGiven')}
            </Text>
          </Row>
        ))}
      </RowGroup>
    </>
  );
}
