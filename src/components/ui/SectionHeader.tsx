import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Text on the right; a link when onDetailPress is set. */
  detail?: string;
  onDetailPress?: () => void;
}

export function SectionHeader({ title, detail, onDetailPress }: SectionHeaderProps): ReactNode {
  const detailText = detail ? (
    <Text variant="labelSemiBold" color={onDetailPress ? 'primaryForeground' : 'textTertiary'}>
      {detail}
    </Text>
  ) : null;
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onDetailPress ? (
        <Touchable onPress={onDetailPress} hitSlop={15}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 4 }, title: { flexShrink: 1 } });
