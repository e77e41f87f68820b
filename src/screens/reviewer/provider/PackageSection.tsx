import FolderCheck from 'lucide-react-native/icons/folder-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageStateBadge } from '@components/domain/StatusBadges';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import { formatDayAndTime } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';

export function PackageSection({
  packages,
}: {
  packages: Schemas['ProviderPackageListItem'][];
}): ReactNode {
  const { t } = useTranslation('territories');
  const navigateOrPop = useNavigateOrPop();
  return (
    <>
      <SectionHeader title={t('provider.packages')} />
      {packages.length === 0 ? (
        <Notice icon={FolderCheck} message={t('provider.noPackages')} />
      ) : (
        <RowGroup>
          {packages.map(({ id, state, agentName, reviewReason, submittedAt }) => (
            <ListRow
              key={id}
              title={formatDayAndTime(submittedAt)}
              subtitle={reviewReason ? `${agentName}\n${reviewReason}` : agentName}
              leading={<IconTile icon={FolderCheck} />}
              trailing={<PackageStateBadge state={state} />}
              onPress={() => navigateOrPop('ReviewPackage', { packageId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
