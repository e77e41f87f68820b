import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckBadge } from '@components/domain/CheckBadge';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { SectionHeader } from '@components/ui/SectionHeader';
import { formatDayAndTime } from '@i18n/format';
import { computeAge, formatCacNumber, formatDob, maskIdentityNumber } from '@models/identity';
import { type CheckKind, listCurrentChecks } from '@models/identityChecks';
import type { PackageDetails } from '@models/package';

export function PackageIdentity({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('packages');
  const { bvn, nin, cacNumber, fullName, dob, consentAt, serverCopy } = details;
  const notEntered = t('detail.notEntered');
  const hasDob = computeAge(dob, Date.now()) !== null;
  const checks = listCurrentChecks(details, serverCopy);

  function renderNumberRow(kind: CheckKind, text: string): ReactNode {
    const check = checks.find((result) => result.kind === kind);
    return (
      <ListRow
        title={t(`detail.${kind}`)}
        subtitle={text}
        trailing={check && <CheckBadge check={check} />}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('detail.identity')} />
      <RowGroup>
        {renderNumberRow('bvn', bvn ? maskIdentityNumber(bvn) : notEntered)}
        {renderNumberRow('nin', nin ? maskIdentityNumber(nin) : notEntered)}
        {cacNumber !== null && renderNumberRow('cac', formatCacNumber(cacNumber))}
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
