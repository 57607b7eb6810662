import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Toggle, type ToggleProps } from '@/components/ui/Toggle';
import { t } from '@/locales/i18n';
import { LOCK_AVAILABLE } from '@/platform/authentication';

export function LockToggle(toggle: Pick<ToggleProps, 'value' | 'onChange'>): ReactElement {
  return LOCK_AVAILABLE ? (
    <Toggle {...toggle} label={t('lock.setting')} hint={t('lock.settingHint')} />
  ) : (
    <Notice text={t('lock.unavailable')} />
  );
}
