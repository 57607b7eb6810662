import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 8, grow, wrap, spread, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: gap },
        grow && styles.grow,
        wrap && { flexWrap: 'wrap', rowGap: spread ? 0 : gap },
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  spread: { justifyContent: 'space-between' },
});
