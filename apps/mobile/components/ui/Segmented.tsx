import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/constants/theme';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { Touch } from './Touch';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Two to four short choices side by side. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const theme = usePalette();
  // With large text, each takes the width of its label and they may wrap, so that no word is broken.
  const width = useTextScale() > 1 ? styles.asWideAsLabel : styles.equal;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.track, borderColor: theme.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, width, selected && { backgroundColor: theme.solid }]}
          >
            <Text variant="strong" ink={selected ? 'onSolid' : 'body'} center numberOfLines={2}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: RADIUS.card },
  segment: { justifyContent: 'center', borderRadius: RADIUS.card - 1 },
  equal: { flex: 1, minWidth: 0, paddingHorizontal: 4 },
  asWideAsLabel: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 },
});
