import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyBox } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/locales/i18n';

export function LostScreen(): ReactElement {
  return (
    <Screen kind="alone" title={t('shell.lostTitle')}>
      <EmptyBox text={t('shell.lostText')} action={{ label: t('shell.goHome'), onPress: () => router.replace('/') }} />
    </Screen>
  );
}
