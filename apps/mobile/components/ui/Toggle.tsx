import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/constants/theme';
import { Column } from './Stacks';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is its touch target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  const theme = usePalette();
  return (
    <Touch
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap={0} grow>
        <Text variant="row">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? theme.solid : theme.tones.neutral.bar,
            alignItems: value ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: theme.ink.onSolid }]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
