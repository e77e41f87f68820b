import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationBadge } from '@components/domain/StatusBadges';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { SectionHeader } from '@components/ui/SectionHeader';
import { formatDayAndTime } from '@i18n/format';
import { computeAge, formatDob, maskIdentityNumber } from '@models/identity';
import type { PackageDetails } from '@models/package';

const CHECKED_FIELDS = { bvn: 'bvn', nin: 'nin', cac: 'cacNumber' } as const;

export function PackageIdentity({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('packages');
  const { bvn, nin, cacNumber, fullName, dob, consentAt, serverCopy } = details;
  const notEntered = t('detail.notEntered');
  const hasDob = computeAge(dob, Date.now()) !== null;

  function renderNumberRow(kind: keyof typeof CHECKED_FIELDS, text: string): ReactNode {
    const check = serverCopy?.checks.find((result) => result.kind === kind);
    // A result applies only to the values that the server checked.
    const isCurrent = ([CHECKED_FIELDS[kind], 'fullName', 'dob'] as const).every(
      (field) => details[field] === serverCopy?.[field],
    );
    return (
      <ListRow
        title={t(`detail.${kind}`)}
        subtitle={text}
        trailing={check && isCurrent && <VerificationBadge status={check.status} />}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('detail.identity')} />
      <RowGroup>
        {renderNumberRow('bvn', bvn ? maskIdentityNumber(bvn) : notEntered)}
        {renderNumberRow('nin', nin ? maskIdentityNumber(nin) : notEntered)}
        {cacNumber !== null && renderNumberRow('cac', cacNumber)}
        <ListRow title={t('detail.fullName')} subtitle={fullName || notEntered} />
        <ListRow
          title={t('detail.dob')}
          subtitle={hasDob ? formatDob(dob, 'd MMMM yyyy') : notEntered}
        />
        <ListRow
          title={t('detail.consent')}
          subtitle={
            consentAt
              ? t('detail.consentSigned', { time: formatDayAndTime(consentAt) })
              : t('detail.notSigned')
          }
        />
      </RowGroup>
    </>
  );
}
