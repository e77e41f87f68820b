import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { postPackageRecheck } from '@api/endpoints/reviews';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useNow } from '@hooks/useNow';
import { computeAge, formatDob } from '@models/identity';
import type { PackageReview } from '@models/review';
import { joinDetails } from '@utils/text';
import { CheckRow } from './CheckRow';
import { sectionStyles } from './sectionStyles';

export function IdentitySection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const { id, state, fullName, dob, checks } = review.package;
  const age = computeAge(dob, useNow());
  const recheck = useRemoteMutation(postPackageRecheck);
  const canRecheck = state === 'in_review' && checks.some(({ status }) => status === 'error');
  return (
    <RowGroup>
      <Row style={sectionStyles.row}>
        <IconTile icon={User} />
        <Column gap={2} fills>
          <Text variant="bodySemiBold">{fullName}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              t('identity.born', { date: formatDob(dob) }),
              age !== null && t('identity.age', { age }),
            )}
          </Text>
        </Column>
      </Row>
      {checks.map((check) => (
        <CheckRow key={check.kind} review={review} check={check} />
      ))}
      {canRecheck && (
        <Button
          variant="link"
          icon={RefreshCw}
          label={t('identity.recheck')}
          isLoading={recheck.isPending}
          onPress={() => recheck.mutate(id)}
        />
      )}
    </RowGroup>
  );
}
