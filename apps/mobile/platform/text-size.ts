import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listener = Dimensions.addEventListener('change', onChange);
  return () => listener.remove();
}

/** The person's text size, where 1 is the usual. */
export function useSystemTextScale(): number {
  return useSyncExternalStore(subscribe, () => Dimensions.get('window').fontScale);
}
