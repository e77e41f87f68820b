import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { Schemas } from '@models/apiTypes';
import { formatDob } from '@models/identity';
import { hasNameMismatch } from '@models/identityChecks';
import type { PackageReview } from '@models/review';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { sectionStyles } from './sectionStyles';

interface RegistryComparisonProps {
  review: PackageReview;
  record: Schemas['RegistryValues'];
  reasons: Schemas['CheckReason'][];
}

export function RegistryComparison({
  review,
  record,
  reasons,
}: RegistryComparisonProps): ReactNode {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const kind = t(`identity.checkKind.${record.kind}`);
  return (
    <Column gap={6} style={styles.table}>
      <Row>
        {[t('identity.submitted'), t('identity.record', { kind })].map((title) => (
          <Text key={title} variant="caption" color="textTertiary" style={sectionStyles.fill}>
            {title}
          </Text>
        ))}
      </Row>
      <ComparisonRow
        submittedValue={
          record.kind === 'cac' ? review.provider.businessName : review.package.fullName
        }
        recordValue={record.name}
        isDifferent={hasNameMismatch(reasons)}
      />
      {record.dob !== null && (
        <ComparisonRow
          submittedValue={formatDob(review.package.dob)}
          recordValue={formatDob(record.dob)}
          isDifferent={record.dob !== review.package.dob}
        />
      )}
      {record.status !== null && (
        <ComparisonRow
          recordValue={record.status}
          isDifferent={reasons.includes('business_inactive')}
        />
      )}
    </Column>
  );
}

interface ComparisonRowProps {
  submittedValue?: string;
  recordValue: string;
  isDifferent: boolean;
}

function ComparisonRow({
  submittedValue,
  recordValue,
  isDifferent,
}: ComparisonRowProps): ReactNode {
  const variant = isDifferent ? 'labelSemiBold' : 'bodySmall';
  return (
    <Row align="flex-start">
      <Text variant={variant} style={sectionStyles.fill}>
        {submittedValue}
      </Text>
      <Text variant={variant} color={isDifferent ? 'error' : undefined} style={sectionStyles.fill}>
        {recordValue}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    marginVertical: 4,
    padding: 12,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
