import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyBox } from '@/components/ui/Notice';
import { useWhenRoomFor } from '@/hooks/limits';
import { t } from '@/locales/i18n';

export function useAddAccount(): () => void {
  const whenRoom = useWhenRoomFor('accounts');
  return () => whenRoom(() => router.navigate('/account-form'));
}

export function NoAccounts({ text = t('accounts.empty') }: { text?: string }): ReactElement {
  return <EmptyBox icon="bank" text={text} action={{ label: t('accounts.addFirst'), onPress: useAddAccount() }} />;
}
