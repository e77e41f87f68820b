import type { ReactNode } from 'react';

import type { StatusAppearance } from '@components/ui/Badge';
import { IconTile } from '@components/ui/IconTile';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { MapPanel } from '@screens/agent/providerDetail/MapPanel';

interface StatusPanelProps extends StatusAppearance {
  title: string;
  /** A string, or an element that renders one. */
  subtitle?: ReactNode;
  message: string;
  /** Buttons that share one row. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function StatusPanel({
  icon,
  color,
  title,
  subtitle,
  message,
  actions,
  children,
}: StatusPanelProps): ReactNode {
  const footer = actions && (
    <Row gap={10} align="stretch">
      {actions}
    </Row>
  );
  return (
    <MapPanel variant="sheet" footer={footer}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Column gap={0} fills>
          <Text role="heading" aria-live="polite" variant="headline">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {children}
    </MapPanel>
  );
}
