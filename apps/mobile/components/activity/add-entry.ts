import { router } from 'expo-router';
import type { EntryPurpose } from '@/hooks/activity';
import { useWhenRoomFor } from '@/hooks/limits';

/** Returns the function that opens the transaction form, or the Upgrade sheet at the limit. */
export function useAddEntry(): (preset?: EntryPurpose['preset']) => void {
  const whenRoom = useWhenRoomFor('transactions');
  return (preset) => whenRoom(() => router.navigate({ pathname: '/entry-form', params: preset }));
}
