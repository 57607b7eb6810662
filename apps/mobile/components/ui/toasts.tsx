import { Refusal, type MoneyNotation } from '@planner/core';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLUMN_WIDTH, GUTTER, RADIUS, type Tone } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { failureText, refusalText } from '@/locales/refusals';
import { Notice } from './Notice';

function show(tone: Tone, text: string, visibilityTime: number): void {
  Toast.show({ type: 'success', text1: text, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showNotice(text: string, tone: Tone = 'primary'): void {
  show(tone, text, 4000);
}

export function showFailure(error: unknown, money?: MoneyNotation): void {
  show(
    'over',
    error instanceof Refusal ? refusalText(error, money) : t('common.writeFailed', { cause: failureText(error) }),
    8000,
  );
}

const LOOK: ToastConfig = {
  success: ({ text1 = '', props, isVisible }) =>
    isVisible && (
      <View role="alert" style={styles.toast}>
        <Notice text={text1} tone={(props as { tone: Tone }).tone} />
      </View>
    ),
};

/** Under the header, where it covers neither the back button nor the keyboard. */
export function ToastHost(): ReactElement {
  return <Toast config={LOOK} topOffset={useSafeAreaInsets().top + 56} />;
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    width: '92%',
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(17, 24, 39, 0.25)',
  },
});
