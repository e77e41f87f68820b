import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  /** Text on the right; a link when onDetailPress is set. */
  detail?: string;
  onDetailPress?: () => void;
}

export function SectionHeader({ title, detail, onDetailPress }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail && onDetailPress ? (
        <TextLink label={detail} onPress={onDetailPress} />
      ) : (
        Boolean(detail) && (
          <Text variant="labelSemiBold" color="textTertiary">
            {detail}
          </Text>
        )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 4 }, title: { flexShrink: 1 } });
