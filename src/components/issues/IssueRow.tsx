import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@components/ui/IconTile';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { formatDayAndTime } from '@i18n/format';
import type { Issue, IssueDisplayState } from '@models/issue';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { ISSUE_TYPE_ICONS } from './issueAppearances';
import { IssueStateBadge } from './IssueStateBadge';

interface IssueRowProps {
  issue: Issue;
  state: IssueDisplayState;
  /** Shown after the type: the name of the provider or of the agent. */
  detail: string | undefined;
  onPress: () => void;
}

export function IssueRow({ issue, state, detail, onPress }: IssueRowProps): ReactNode {
  const { t } = useTranslation('issues');
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" style={styles.row}>
        {!isNarrow && (
          <IconTile
            icon={ISSUE_TYPE_ICONS[issue.type]}
            color={state === 'resolved' ? 'textSecondary' : 'primaryForeground'}
          />
        )}
        <Column gap={2} fills>
          <Text variant="bodySemiBold" numberOfLines={2}>
            {issue.text}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {joinDetails(t(`types.${issue.type}`), detail)}
          </Text>
          <Row gap={8} wraps style={styles.status}>
            <IssueStateBadge state={state} />
            <Text variant="caption" color="textTertiary">
              {formatDayAndTime(issue.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: 14 },
  status: { marginTop: 6 },
});
