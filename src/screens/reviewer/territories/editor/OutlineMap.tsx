import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MapView } from '@components/map/MapView';
import { IconButton } from '@components/ui/IconButton';
import { Row } from '@components/ui/Stack';
import { useDevice } from '@hooks/useServices';
import type { Coordinates } from '@models/geometry';
import {
  findInsertionIndex,
  type OutlineAction,
  type OutlineDraft,
  snapToCorner,
} from '@models/outlineEditor';
import type { Territory, TerritoryDetail } from '@models/territory';
import { radii } from '@theme/layout';
import { createThemedStyles, useTheme } from '@theme/theme';
import { buildDraftLayer, buildNeighborLayers, buildProviderDotLayer } from './editorLayers';
import { buildHandleLayer } from './handleLayer';

// Clear of the notice above and the buttons below.
const FIT_PADDING = { top: 92, right: 40, bottom: 104, left: 40 };

interface OutlineMapProps {
  draft: OutlineDraft;
  dispatch: (action: OutlineAction) => void;
  territory: TerritoryDetail | undefined;
  neighbors: Territory[];
  fitPoints: Coordinates[];
  isCrossing: boolean;
}

export function OutlineMap({
  draft,
  dispatch,
  territory,
  neighbors,
  fitPoints,
  isCrossing,
}: OutlineMapProps): ReactNode {
  const { t } = useTranslation(['territories', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { haptics } = useDevice();
  const corners = neighbors.flatMap((neighbor) => neighbor.polygon);
  const addVertex = (position: Coordinates, zoom: number) => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
      return;
    }
    // A new outline is traced in order; a saved one is refined at its nearest side.
    const index = territory ? findInsertionIndex(draft.polygon, position) : draft.polygon.length;
    dispatch({ type: 'insert', index, vertex: snapToCorner(position, corners, zoom) });
    haptics.trigger('selection');
  };
  return (
    <>
      <MapView
        label={t('editor.map')}
        fitPoints={fitPoints}
        fitKey={fitPoints}
        fitPadding={FIT_PADDING}
        onPress={addVertex}
        buildLayers={(region) => [
          ...buildNeighborLayers(neighbors, region, colors),
          buildProviderDotLayer(territory?.providerPins.items ?? [], region, colors),
          buildDraftLayer(draft.polygon, isCrossing, colors),
          buildHandleLayer(draft, dispatch, corners, region),
        ]}
      />
      <Row gap={6} style={styles.tools}>
        <View style={styles.opaque}>
          <IconButton
            icon={Undo2}
            label={t('common:actions.undo')}
            isDisabled={draft.undoStack.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
        </View>
        {draft.selectedIndex !== null && (
          <IconButton
            icon={Trash}
            label={t('editor.deletePoint')}
            onPress={() => dispatch({ type: 'deleteSelected' })}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tools: { position: 'absolute', left: 12, bottom: 38 },
  // A disabled button is translucent.
  opaque: { borderRadius: radii.input, backgroundColor: colors.surface },
}));
