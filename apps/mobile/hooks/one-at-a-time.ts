import { useRef } from 'react';

/** Returns the function that runs some work, unless the last is still under way, as on a second tap. */
export function useOneAtATime(): (work: () => Promise<void>) => Promise<void> {
  const busy = useRef(false);
  return async (work) => {
    if (busy.current) return;
    busy.current = true;
    await work().finally(() => (busy.current = false));
  };
}
