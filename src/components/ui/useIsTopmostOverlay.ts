import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** True for the caller that mounted last. */
export function useIsTopmostOverlay(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [id, ...ids] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((item) => item !== id) }));
  }, [id]);
  return useOverlayStack(({ ids }) => ids[0] === id);
}
