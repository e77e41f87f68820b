import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';
import { useIsLocked } from './useIsLocked';

/** Whether the user can see this screen. The camera and the GPS receiver run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isLocked = useIsLocked();
  return isFocused && isForeground && !isLocked;
}
