import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { spacing } from '@theme/layout';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  /** Decorative: a narrow screen omits it when the row also has trailing or action. */
  leading?: ReactNode;
  /** Shows leading on a narrow screen too, to align with rows that have no trailing content. */
  keepsLeading?: boolean;
  /** Defaults to a chevron on a pressable row without action. */
  trailing?: ReactNode;
  /** A button of its own, beside the pressable part of the row. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 3,
  leading,
  keepsLeading,
  trailing,
  action,
  onPress,
}: ListRowProps): ReactNode {
  const isLeadingHidden = useIsNarrowWindow() && !keepsLeading && Boolean(trailing || action);
  const content = (
    <Row style={styles.row}>
      {!isLeadingHidden && leading}
      <Column gap={2} fills>
        <Text variant="bodySemiBold" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && !action && <Icon icon={ChevronRight} color="textTertiary" />)}
    </Row>
  );
  const row = onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
  if (!action) {
    return row;
  }
  return (
    <Row gap={0} style={styles.rowWithAction}>
      <Column fills>{row}</Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
  rowWithAction: { paddingRight: spacing.cardPadding },
});
