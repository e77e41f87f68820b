import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ViewablePhoto } from '@components/domain/ViewablePhoto';
import { Card } from '@components/ui/Card';
import { FieldLabel } from '@components/ui/Field';
import { Icon } from '@components/ui/Icon';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { Timeline } from '@components/ui/Timeline';
import { formatDayAndTime } from '@i18n/format';
import type { Issue } from '@models/issue';
import { ISSUE_STATE_APPEARANCES } from './issueAppearances';

interface IssueContentProps {
  issue: Issue;
  /** True while the server has the issue but not all of its photo. */
  isPhotoPending?: boolean;
  /** Links to the provider and the agent, shown above the history. */
  children: ReactNode;
}

/** The body of both roles' issue detail screens. */
export function IssueContent({ issue, isPhotoPending, children }: IssueContentProps): ReactNode {
  const { t } = useTranslation('issues');
  const { resolved, acknowledged } = ISSUE_STATE_APPEARANCES;
  const events = [
    { ...resolved, title: t('states.resolved'), at: issue.resolvedAt },
    { ...acknowledged, title: t('states.acknowledged'), at: issue.acknowledgedAt },
    { icon: Flag, color: 'textSecondary' as const, title: t('detail.logged'), at: issue.createdAt },
  ];
  return (
    <>
      {issue.resolutionNote !== null && (
        <SummaryCard>
          <Row gap={6}>
            <Icon {...resolved} size={16} />
            <Text variant="labelSemiBold" color={resolved.color}>
              {t('detail.note')}
            </Text>
          </Row>
          <Text selectable variant="bodySemiBold">
            {issue.resolutionNote}
          </Text>
        </SummaryCard>
      )}
      <Card>
        <Column gap={4}>
          <FieldLabel>{t('detail.description')}</FieldLabel>
          <Text selectable>{issue.text}</Text>
        </Column>
        {issue.mediaId !== null && (
          <IssuePhoto mediaId={issue.mediaId} isPending={isPhotoPending} />
        )}
      </Card>
      {children}
      <SectionHeader title={t('detail.history')} />
      <Timeline
        entries={events.flatMap(({ at, ...entry }) =>
          at ? { ...entry, subtitle: formatDayAndTime(at) } : [],
        )}
      />
    </>
  );
}

function IssuePhoto({ mediaId, isPending }: { mediaId: string; isPending?: boolean }): ReactNode {
  const { t } = useTranslation(['issues', 'common']);
  if (isPending) {
    return <Notice icon={CloudUpload} message={t('detail.photoPending')} />;
  }
  return (
    <ViewablePhoto
      mediaId={mediaId}
      label={t('common:mediaKind.issue')}
      variant="content"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 3 / 2 } });
