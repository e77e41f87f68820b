import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@components/domain/ProviderTile';
import { VerificationBadge } from '@components/domain/StatusBadges';
import { Badge } from '@components/ui/Badge';
import { ListRow } from '@components/ui/ListRow';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { formatDuration } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import { joinDetails } from '@utils/text';
import { toEpochMs } from '@utils/time';

type PackageListItem = Schemas['PackageListItem'];

interface QueueRowProps {
  item: PackageListItem;
  now: number;
  onPress: () => void;
}

export function QueueRow({ item, now, onPress }: QueueRowProps): ReactNode {
  const { t } = useTranslation('reviewQueue');
  return (
    <ListRow
      title={item.businessName}
      subtitle={
        <>
          {joinDetails(item.territoryName, formatDuration(now - toEpochMs(item.submittedAt)))}
          <ActivityLine item={item} />
        </>
      }
      leading={<CategoryTile categoryId={item.categoryIds[0]} />}
      trailing={
        <Column gap={4} align="flex-end">
          <VerificationBadge status={item.verification} />
          {item.riskSignalCount > 0 && (
            <Badge
              icon={Flag}
              color="warning"
              label={t('riskSignals', { count: item.riskSignalCount })}
            />
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}

/** A second subtitle line, when photos are still arriving or a reviewer has opened the package. */
function ActivityLine({ item }: { item: PackageListItem }): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const { photoCount, uploadedPhotoCount, reviewerName } = item;
  const isUploading = uploadedPhotoCount < photoCount;
  if (!isUploading && item.state !== 'in_review') {
    return null;
  }
  return (
    <Text variant="label" color={isUploading ? 'info' : 'statusInReview'}>
      {'\n'}
      {isUploading
        ? t('photoProgress', { uploadedCount: uploadedPhotoCount, count: photoCount })
        : t('openedBy', { name: reviewerName?.split(' ')[0] ?? '' })}
    </Text>
  );
}
