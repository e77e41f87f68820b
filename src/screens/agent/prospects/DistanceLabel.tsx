import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { formatDistance } from '@i18n/format';
import { computeBearingDegrees } from '@models/bearing';
import { computeHaversineDistanceM, type Coordinates } from '@models/geometry';

/** The distance, above an arrow that points to end on a north-up map. */
export function DistanceLabel({ start, end }: { start: Coordinates; end: Coordinates }): ReactNode {
  const rotate = `${Math.round(computeBearingDegrees(start, end))}deg`;
  return (
    <Column gap={6} align="flex-end">
      <Text variant="labelSemiBold">{formatDistance(computeHaversineDistanceM(start, end))}</Text>
      <View style={{ transform: [{ rotate }] }}>
        <Icon icon={Navigation2} size={15} color="textTertiary" />
      </View>
    </Column>
  );
}
