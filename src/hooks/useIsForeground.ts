import { useEffect, useState } from 'react';

import { useDevice } from './useServices';

export function useIsForeground(): boolean {
  const { lifecycle } = useDevice();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = lifecycle.state$.subscribe((state) => setIsForeground(state.isForeground));
    return () => subscription.unsubscribe();
  }, [lifecycle]);
  return isForeground;
}
