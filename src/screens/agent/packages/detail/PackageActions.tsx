import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Column } from '@components/ui/Stack';
import type { PackageDetails } from '@models/package';
import { DiscardPackageSheet, getDiscardKind } from '../DiscardPackageSheet';
import { RequiredActionButton } from '../RequiredActionButton';

/** The footer of a returned package or a draft. */
export function PackageActions({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id: packageId, providerId, serverCopy } = details;
  const openEditor = () => navigation.navigate('PackageEditor', { packageId });

  if (details.hasConflict) {
    return <Button label={t('actions.viewChanges')} onPress={openEditor} />;
  }
  if (details.state === 'returned') {
    const reason = serverCopy?.reviewReason ?? undefined;
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('detail.scheduleRevisit')}
          onPress={() => navigation.navigate('RevisitForm', { providerId, reason })}
        />
        <Column fills>
          <RequiredActionButton
            packageId={packageId}
            kind="returned"
            icon={Pencil}
            isCompact={false}
          />
        </Column>
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(`${getDiscardKind(details)}.action`)}
        onPress={() => setIsDiscarding(true)}
        fills
      />
      <Button label={t('actions.continue')} onPress={openEditor} fills />
      {isDiscarding && (
        <DiscardPackageSheet draft={details} onClose={() => setIsDiscarding(false)} />
      )}
    </ButtonRow>
  );
}
