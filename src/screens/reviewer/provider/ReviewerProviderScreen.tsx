import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@api/errors';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useProviderOverview } from '@hooks/queries/useProviderOverview';
import type { StackScreenProps } from '@navigation/routes';
import { useOpenDeletionRequest } from '@screens/reviewer/deletion/useOpenDeletionRequest';
import { MapScreenSkeleton } from '@screens/reviewer/territories/MapScreenSkeleton';
import { PackageSection } from './PackageSection';
import { ProviderProfile } from './ProviderProfile';
import { VisitSection } from './VisitSection';

export function ReviewerProviderScreen({
  route,
  navigation,
}: StackScreenProps<'ReviewerProvider'>): ReactNode {
  const { t } = useTranslation(['territories', 'providers']);
  const { providerId } = route.params;
  const query = useProviderOverview(providerId);
  const { openRequest } = useOpenDeletionRequest(providerId);
  // The query keeps its earlier data after an error, and erased details must not stay on screen.
  const isErased = hasStatus(query.error, 410);
  if (isErased || !query.data) {
    return (
      <QueryFallbackScreen
        title={t('providers:title')}
        query={{ ...query, data: isErased ? null : undefined }}
        skeleton={<MapScreenSkeleton />}
        notFound={{
          icon: EyeOff,
          title: t('provider.missingTitle'),
          message: t('provider.missingMessage'),
        }}
      />
    );
  }
  const { provider, territory, visits, packages } = query.data;
  return (
    <Screen
      header={<ScreenHeader title={provider.businessName} isUserText subtitle={territory.name} />}
    >
      <StaleDataNotice query={query} />
      {provider.deletionRequested && (
        <RowGroup>
          <ListRow
            title={t('provider.hiddenTitle')}
            subtitle={t('provider.hiddenMessage')}
            leading={<IconTile icon={EyeOff} color="warning" />}
            onPress={openRequest}
          />
        </RowGroup>
      )}
      <ProviderProfile provider={provider} territory={territory} visits={visits} />
      <PackageSection packages={packages} />
      <VisitSection title={t('providers:visits.title')} visits={visits} />
      {!provider.deletionRequested && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('providers:detail.requestDeletion')}
          onPress={() =>
            navigation.navigate('RequestDeletion', {
              providerId,
              businessName: provider.businessName,
            })
          }
        />
      )}
    </Screen>
  );
}
