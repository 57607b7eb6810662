import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePalette } from '@/constants/theme';
import { useLockState } from '@/hooks/lock-state';
import { PrivacyCover } from './PrivacyCover';
import { MOST_SCALE, MostScaleContext } from './text-scale';
import { ToastHost } from './toasts';

interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * What sheets and dialogs stand on. A modal is above everything, so it carries its own toasts and cover,
 * and leaves while the app is locked. iOS can't show two as siblings: open a second one from inside the first.
 */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement | null {
  const backgroundColor = usePalette().scrim;
  if (useLockState((lock) => lock.locked)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable style={StyleSheet.absoluteFill} onPress={onClose} accessible={false} tabIndex={-1} />
          <MostScaleContext value={MOST_SCALE.body}>{children}</MostScaleContext>
        </KeyboardAvoidingView>
        <ToastHost />
        <PrivacyCover />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
