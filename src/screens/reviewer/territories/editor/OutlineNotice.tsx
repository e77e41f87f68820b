import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@components/ui/Notice';
import type { Polygon } from '@models/geometry';
import { MAX_VERTEX_COUNT, type OutlineError } from '@models/outline';
import { listOverlappingTerritories, type Territory } from '@models/territory';
import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

interface OutlineNoticeProps {
  polygon: Polygon;
  error: OutlineError | null;
  neighbors: Territory[];
  /** False while the map has not been sent to any place. */
  isLocated: boolean;
  isSubmitted: boolean;
}

/** Floats over the map, so that a longer message does not move the map under the finger. */
export function OutlineNotice(props: OutlineNoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <OutlineMessage {...props} />
    </View>
  );
}

function OutlineMessage({
  polygon,
  error,
  neighbors,
  isLocated,
  isSubmitted,
}: OutlineNoticeProps): ReactNode {
  const { t } = useTranslation('territories');
  if (error === 'too_few_points' && !isSubmitted) {
    const hint = isLocated || polygon.length > 0 ? 'draw' : 'locate';
    return <Notice icon={Pointer} message={t(`editor.hints.${hint}`)} />;
  }
  if (error) {
    return <Notice icon={CircleAlert} color="error" message={t(`editor.errors.${error}`)} />;
  }
  const [overlapped, ...others] = listOverlappingTerritories(polygon, neighbors);
  if (overlapped) {
    const key = others.length > 0 ? 'editor.overlapWithOthers' : 'editor.overlap';
    const message = t(key, { name: overlapped.name, count: others.length });
    return <Notice icon={TriangleAlert} color="warning" message={message} />;
  }
  const hint = polygon.length < MAX_VERTEX_COUNT ? 'adjust' : 'full';
  return <Notice icon={Pointer} message={t(`editor.hints.${hint}`, { count: MAX_VERTEX_COUNT })} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    top: spacing.gap,
    left: spacing.gap,
    right: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 10px #00000026',
    pointerEvents: 'none',
  },
}));
