import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { SectionHeader } from '@components/ui/SectionHeader';
import { formatDayAndTime } from '@i18n/format';
import type { PackageReview } from '@models/review';
import { ReviewPhoto } from './ReviewPhoto';

const SIGNATURE_SIZE = { width: 112, height: 60 };

export function ConsentSection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const { media, signatureMediaId, consentAt, consentNoticeVersion } = review.package;
  const signature = media.find(({ id }) => id === signatureMediaId);
  return (
    <>
      <SectionHeader title={t('consent.title')} />
      <RowGroup>
        <ListRow
          title={t('consent.signed')}
          subtitle={[
            formatDayAndTime(consentAt),
            t('consent.noticeVersion', { version: consentNoticeVersion }),
          ].join('\n')}
          trailing={
            signature && <ReviewPhoto review={review} media={signature} size={SIGNATURE_SIZE} />
          }
        />
      </RowGroup>
    </>
  );
}
