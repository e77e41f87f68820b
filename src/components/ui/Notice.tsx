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
      {/* The action is beside short text, and wraps below long text. */}
      <Row gap={6} align="flex-start" justify="space-between" fills wraps>
        <Column gap={2} style={styles.text}>
          {Boolean(title) && <Text variant="labelSemiBold">{title}</Text>}
          {Boolean(message) && <Text variant="bodySmall">{message}</Text>}
          {children}
        </Column>
        {action && <TextLink {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.input },
  text: { flexGrow: 1, flexShrink: 1 },
});
