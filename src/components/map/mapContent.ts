import type { Coordinates, Polygon } from '@models/geometry';
import type { ProviderStatus } from '@models/provider';
import type { ColorName } from '@theme/colors';

export interface MapPin {
  id: string;
  position: Coordinates;
  /** The accessible name, and the text of the label. */
  name: string;
  /** Sets the colour and the icon. A pin without a status is gold. */
  status?: ProviderStatus;
  /** Overrides the colour. */
  color?: ColorName;
  /** Replaces the icon, for a stop on a route. */
  number?: number;
  /** Shows name below the pin where there is room. */
  hasLabel?: boolean;
  /** A selected pin is gold, larger, on top and never part of a cluster. */
  isSelected?: boolean;
  onPress?: () => void;
  onDragEnd?: (position: Coordinates) => void;
}

export interface CheckInPoint extends Coordinates {
  id: string;
  flagged: boolean;
}

export interface DevicePosition extends Coordinates {
  accuracyM: number;
}

/** A dashed gold circle. */
export interface MapRing {
  center: Coordinates;
  radiusM: number;
  label?: string;
  isLabelAtTop?: boolean;
}

/** A dotted line. */
export interface MapLine {
  points: Coordinates[];
  color?: ColorName;
  /** Shown halfway between the ends. */
  label?: string;
}

/** What a screen puts on a map. */
export interface MapContent {
  territory?: Polygon | null;
  pins?: MapPin[];
  /** Merges pins that would overlap into a count that zooms in when pressed. */
  isClustered?: boolean;
  checkIns?: CheckInPoint[];
  device?: DevicePosition | null;
  rings?: MapRing[];
  lines?: MapLine[];
}
