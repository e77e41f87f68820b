import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckCircle } from '@components/ui/CheckCircle';
import { ListRow } from '@components/ui/ListRow';
import { Column, Row } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import type { RevisitDetails } from '@models/revisit';
import { spacing } from '@theme/layout';
import { RevisitTime } from './RevisitTime';

interface RevisitRowProps {
  revisit: RevisitDetails;
  now: number;
  onPress: () => void;
  onToggleDone: () => void;
}

export function RevisitRow({ revisit, now, onPress, onToggleDone }: RevisitRowProps): ReactNode {
  const { t } = useTranslation('revisits');
  const { businessName } = revisit.provider;
  return (
    <Row gap={0} align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={revisit.done}
        aria-label={t('markDone', { businessName })}
        onPress={onToggleDone}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={revisit.done} />
      </Touchable>
      <Column fills>
        <ListRow
          title={businessName}
          subtitle={revisit.reason}
          trailing={<RevisitTime revisit={revisit} now={now} />}
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the left padding of the ListRow.
  checkbox: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.gap,
    marginRight: -spacing.cardPadding,
  },
});
