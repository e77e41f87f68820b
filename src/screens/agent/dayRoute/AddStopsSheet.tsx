import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderChoiceList } from '@components/providerPicker/ProviderChoiceList';
import { Button } from '@components/ui/Button';
import { CheckCircle } from '@components/ui/CheckCircle';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { FieldMessage } from '@components/ui/TextField';
import { Touchable } from '@components/ui/Touchable';
import { formatTime } from '@i18n/format';
import { MAX_PICKED_STOP_COUNT, type RouteStop } from '@models/dayRoute';
import type { Coordinates } from '@models/geometry';

interface AddStopsSheetProps {
  isOpen: boolean;
  stops: RouteStop[];
  position: Coordinates | null;
  onToggle: (providerId: string) => void;
  onClose: () => void;
}

export function AddStopsSheet({
  isOpen,
  stops,
  position,
  onToggle,
  onClose,
}: AddStopsSheetProps): ReactNode {
  const { t } = useTranslation(['revisits', 'common']);
  const pickedCount = stops.filter((stop) => !stop.revisit && !stop.isDone).length;
  const isFull = pickedCount >= MAX_PICKED_STOP_COUNT;
  const footer = (
    <>
      {isFull && <FieldMessage hint={t('route.limit', { count: MAX_PICKED_STOP_COUNT })} />}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('route.addStops')} footer={footer}>
      <ProviderChoiceList
        initialOrigin={position}
        suggestedStatus="prospect"
        renderRow={(providerId, content) => {
          const stop = stops.find(({ provider }) => provider.id === providerId);
          if (stop?.revisit) {
            const time = <Text variant="bodySemiBold">{formatTime(stop.revisit.dueAt)}</Text>;
            return <ListRow {...content} subtitle={t('route.hasRevisit')} trailing={time} />;
          }
          return (
            <Touchable
              role="checkbox"
              aria-checked={Boolean(stop)}
              disabled={isFull && !stop}
              onPress={() => onToggle(providerId)}
            >
              <ListRow {...content} trailing={<CheckCircle isChecked={Boolean(stop)} />} />
            </Touchable>
          );
        }}
      />
    </Sheet>
  );
}
