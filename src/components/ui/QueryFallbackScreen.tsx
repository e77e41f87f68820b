import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconComponent } from './Icon';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryFallbackScreenProps extends Pick<
  ComponentProps<typeof QueryView>,
  'query' | 'skeleton'
> {
  title: string;
  /** Shown when query has loaded and found no record. */
  notFound: { icon: IconComponent; title: string; message: string };
}

/** Replaces the screen of one record while that record is loading, failed to load or is gone. */
export function QueryFallbackScreen({
  title,
  notFound,
  ...queryViewProps
}: QueryFallbackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeAction = { label: t('actions.close'), onPress: navigation.goBack };
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView {...queryViewProps}>
        {() => <EmptyState color="textSecondary" action={closeAction} {...notFound} />}
      </QueryView>
    </Screen>
  );
}
