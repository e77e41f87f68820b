import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getOpaqueTint } from '@theme/colors';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

interface NoticeProps {
  icon: IconComponent;
  color?: ColorName;
  title?: string;
  message?: string;
  action?: TextLinkProps;
  children?: ReactNode;
}

export function Notice({
  icon,
  color = 'textSecondary',
  title,
  message,
  action,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role={color === 'error' ? 'alert' : undefined}
      aria-live="polite"
      gap={10}
      align="flex-start"
      style={[styles.notice, { backgroundColor: getOpaqueTint(colors[color], colors.surface) }]}
    >
      <Icon icon={icon} color={color} size={18} />
      <Column gap={2} fills>
        {Boolean(title || action) && (
          <Row gap={2} justify="space-between" wraps>
            <Text variant="labelSemiBold" style={styles.title}>
              {title}
            </Text>
            {action && <TextLink {...action} />}
          </Row>
        )}
        {Boolean(message) && <Text variant="bodySmall">{message}</Text>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.input },
  title: { flexShrink: 1 },
});
