import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales/i18n';

export function AboutScreen(): ReactElement {
  return (
    <Screen title={t('settings.about')}>
      <Card tone="primary" gap={2}>
        <Text variant="heading">{t('settings.appName')}</Text>
        <Text>{t('settings.version', { version: Constants.expoConfig?.version ?? '' })}</Text>
      </Card>
      <Card>
        <Text>{t('settings.noAdvice')}</Text>
        <Text>{t('settings.staysHere')}</Text>
      </Card>
    </Screen>
  );
}
