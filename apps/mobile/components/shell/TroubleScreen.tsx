import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales/i18n';
import { failureText } from '@/locales/refusals';
import { reloadPage } from '@/platform/window';

/** A browser's database worker can't be started twice, so there the page loads again. */
function RetryButton({ retry }: { retry(): void }): ReactElement {
  return <Button label={t(reloadPage ? 'shell.reload' : 'shell.retry')} onPress={reloadPage ?? retry} />;
}

export function TroubleScreen({ error, retry }: { error: unknown; retry(): void }): ReactElement {
  return (
    <Screen kind="alone" title={t('shell.troubleTitle')}>
      <Notice tone="over" text={failureText(error)} />
      <Text>{t('shell.troubleText')}</Text>
      <RetryButton retry={retry} />
    </Screen>
  );
}

export function OtherTabScreen({ retry }: { retry(): void }): ReactElement {
  return (
    <Screen kind="alone" title={t('shell.otherTabTitle')}>
      <Text>{t('shell.otherTabText')}</Text>
      <RetryButton retry={retry} />
    </Screen>
  );
}
