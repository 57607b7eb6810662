import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info-circle',
  primary: 'info-circle',
  good: 'check-circle',
  near: 'exclamation-triangle',
  over: 'exclamation-circle',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  onPress?(): void;
  /** Buttons, under the text. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ text, tone = 'neutral', children, ...props }: NoticeProps): ReactElement {
  return (
    <Card {...props} tone={tone} gap={10} style={styles.notice}>
      <Row gap={10} aria-live="polite">
        <Icon name={TONE_ICONS[tone]} ink={tone} />
        <Text ink={tone} grow>
          {text}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

export function EmptyBox({
  text,
  icon,
  action,
}: {
  text: string;
  icon?: IconName;
  action?: ButtonProps;
}): ReactElement {
  return (
    <View style={[styles.empty, { borderColor: usePalette().inputBorder }]}>
      {icon && <Icon name={icon} size={28} />}
      <Text center>{text}</Text>
      {action && <Button {...action} />}
    </View>
  );
}

export function Skeleton({ heights = [96, 160, 160] }: { heights?: number[] }): ReactElement {
  const backgroundColor = usePalette().track;
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, position) => (
        <View key={position} style={{ height, backgroundColor, borderRadius: RADIUS.card }} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS.card, justifyContent: 'center' },
  empty: {
    alignItems: 'center',
    gap: 12,
    padding: 24,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
