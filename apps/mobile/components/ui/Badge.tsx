import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '@/constants/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { fill, edge } = usePalette().tones[tone];
  return (
    <View
      style={{
        backgroundColor: fill,
        borderColor: edge,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
        paddingHorizontal: 8,
        paddingVertical: 1,
      }}
    >
      <Text variant="badge" ink={tone}>
        {label}
      </Text>
    </View>
  );
}
