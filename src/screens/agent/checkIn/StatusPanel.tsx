import type { ReactNode } from 'react';

import type { StatusAppearance } from '@components/ui/Badge';
import { ButtonRow } from '@components/ui/ButtonRow';
import { IconTile } from '@components/ui/IconTile';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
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
  const isNarrow = useIsNarrowWindow();
  const footer = actions && <ButtonRow>{actions}</ButtonRow>;
  return (
    <MapPanel variant="sheet" footer={footer}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Column gap={0} fills>
          <Text role="heading" aria-live="polite" variant={isNarrow ? 'heading' : 'headline'}>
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
