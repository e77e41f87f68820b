import FolderX from 'lucide-react-native/icons/folder-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { usePackageDetails } from '@hooks/queries/usePackageDetails';
import { isEditableState } from '@models/package';
import type { StackScreenProps } from '@navigation/routes';
import { ConflictView } from './ConflictView';
import { EditorSteps } from './EditorSteps';
import { PrivacyIntro } from './PrivacyIntro';

export function PackageEditorScreen({
  navigation,
  route,
}: StackScreenProps<'PackageEditor'>): ReactNode {
  const { t } = useTranslation('editor');
  const { packageId, step } = route.params;
  const query = usePackageDetails(packageId);
  const details = query.data;

  if (!details) {
    return (
      <QueryFallbackScreen
        title={t('title')}
        query={query}
        notFound={{ icon: FolderX, title: t('missing.title'), message: t('missing.message') }}
      />
    );
  }
  if (details.hasConflict && details.serverCopy) {
    return <ConflictView details={details} serverCopy={details.serverCopy} />;
  }
  if (isEditableState(details.state)) {
    return details.noticeReadAt ? (
      <EditorSteps key={packageId} storedDetails={details} requestedStep={step} />
    ) : (
      <PrivacyIntro details={details} />
    );
  }
  const viewPackage = {
    label: t('viewPackage'),
    onPress: () => navigation.popTo('PackageDetail', { packageId }),
  };
  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={details.provider.businessName} />}>
      <EmptyState
        icon={Send}
        title={t('locked.title')}
        message={t('locked.message')}
        action={viewPackage}
      />
    </Screen>
  );
}
