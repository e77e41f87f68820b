import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@theme/theme';
import type { StatusAppearance } from './Badge';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TimelineEntry extends StatusAppearance {
  title: string;
  subtitle: string;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {entries.map(({ icon, color, title, subtitle }, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <Row key={index} align="stretch">
            <Column gap={0} align="center">
              <IconTile icon={icon} color={color} size={28} />
              {hasNext && <View style={styles.connector} />}
            </Column>
            <Column gap={2} fills style={hasNext && styles.spaced}>
              <Text variant="bodySemiBold">{title}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {subtitle}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 16 },
}));
