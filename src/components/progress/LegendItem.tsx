import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { ColorName } from '@theme/colors';
import { useTheme } from '@theme/theme';

interface LegendItemProps {
  label: string;
  color: ColorName;
  isDashed?: boolean;
}

export function LegendItem({ label, color, isDashed }: LegendItemProps): ReactNode {
  const fill = { backgroundColor: useTheme().colors[color] };
  return (
    <Row gap={5}>
      {isDashed ? (
        <Row gap={2}>
          <View style={[styles.dash, fill]} />
          <View style={[styles.dash, fill]} />
        </Row>
      ) : (
        <View style={[styles.dot, fill]} />
      )}
      <Text variant="captionSemiBold" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  dash: { width: 2.5, height: 1.5 },
});
