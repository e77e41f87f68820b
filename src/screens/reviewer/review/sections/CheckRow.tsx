import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VERIFICATION_APPEARANCES, VerificationBadge } from '@components/domain/StatusBadges';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { formatCacNumber, groupIdentityDigits } from '@models/identity';
import type { CheckResult } from '@models/identityChecks';
import type { PackageReview } from '@models/review';
import { describeCheck, describeRecord } from '../reviewText';
import { RegistryComparison } from './RegistryComparison';
import { sectionStyles } from './sectionStyles';

interface CheckRowProps {
  review: PackageReview;
  check: CheckResult;
}

/** A match shows its record on one line. A mismatch shows it beside the submitted values. */
export function CheckRow({ review, check }: CheckRowProps): ReactNode {
  const { t } = useTranslation('review');
  const isNarrow = useIsNarrowWindow();
  const { kind, status } = check;
  const record = review.registryValues.find((values) => values.kind === kind);
  const number =
    kind === 'cac'
      ? formatCacNumber(review.package.cacNumber ?? '')
      : groupIdentityDigits(review.package[kind]);
  return (
    <Column gap={4} style={sectionStyles.row}>
      <Row gap={4}>
        <View style={isNarrow ? styles.stackedNumber : styles.inlineNumber}>
          <Text variant="label" color="textTertiary" style={styles.kind}>
            {t(`identity.checkKind.${kind}`)}
          </Text>
          <Text variant="monospace">{number}</Text>
        </View>
        <VerificationBadge status={status} />
      </Row>
      {status !== 'match' && (
        <Text variant="label" color={VERIFICATION_APPEARANCES[status].color}>
          {describeCheck(check)}
        </Text>
      )}
      {record && status === 'mismatch' && (
        <RegistryComparison review={review} record={record} reasons={check.reasons} />
      )}
      {record && status === 'match' && (
        <Text variant="caption" color="textTertiary">
          {describeRecord(record)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineNumber: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  stackedNumber: { flex: 1 },
  kind: { minWidth: 38, paddingRight: 6 },
});
