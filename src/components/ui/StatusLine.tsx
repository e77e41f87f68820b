import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StatusAppearance } from './Badge';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface StatusLineProps extends StatusAppearance {
  label: string;
  detail?: string;
}

/** A centred line above a footer's buttons that says whether they can succeed. */
export function StatusLine({ icon, color, label, detail }: StatusLineProps): ReactNode {
  return (
    <Row gap={6} justify="center">
      <Icon icon={icon} size={16} color={color} />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        <Text variant="labelSemiBold" color={color}>
          {label}
        </Text>
        {Boolean(detail) && ` · ${detail}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
