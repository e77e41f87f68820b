import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTextWidth } from '@hooks/useTextWidth';
import { NARROW_TEXT_WIDTH, spacing } from '@theme/layout';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  /** Decorative: a narrow screen omits it when the row also has trailing content. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps): ReactNode {
  const isCrowded = useTextWidth() < NARROW_TEXT_WIDTH && Boolean(trailing);
  const content = (
    <Row style={styles.row}>
      {!isCrowded && leading}
      <Column gap={2} fills>
        <Text variant="bodySemiBold" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textTertiary" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
});
