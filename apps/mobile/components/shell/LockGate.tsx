import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PrivacyCover } from '@/components/ui/PrivacyCover';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/toasts';
import { usePalette } from '@/constants/theme';
import { useLockActions, useLockOnLeaving } from '@/hooks/lock';
import { useLockState } from '@/hooks/lock-state';
import { t } from '@/locales/i18n';

function LockScreen(): ReactElement {
  const { unlock } = useLockActions();
  const [failed, setFailed] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Column gap={16} style={[StyleSheet.absoluteFill, styles.lock, { backgroundColor: usePalette().page }]}>
      <Icon name="lock" size={48} ink="link" />
      <Text variant="title" role="heading" center>
        {t('lock.title')}
      </Text>
      {failed && (
        <Text center role="alert">
          {t('lock.failed')}
        </Text>
      )}
      <Button
        icon="unlock-alt"
        label={t('lock.unlock')}
        onPress={async () => setFailed((await unlock()) === 'failed')}
      />
    </Column>
  );
}

/** Locked screens stay mounted but hidden, from screen readers too, so a half-filled form is there after unlocking. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const locked = useLockState((lock) => lock.locked);
  useLockOnLeaving();
  return (
    <>
      <View aria-hidden={locked} style={[styles.fill, locked && styles.hidden]}>
        {children}
        <ToastHost />
      </View>
      {locked ? <LockScreen /> : <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  lock: { alignItems: 'center', justifyContent: 'center', padding: 32 },
});
