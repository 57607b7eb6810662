import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, usePalette } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { Icon, type IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailing?: IconName;
  spoken?: string;
}

export function Chip({ label, onPress, selected = false, role = 'button', trailing, spoken }: ChipProps): ReactElement {
  const theme = usePalette();
  const ink = selected ? 'onSolid' : 'body';
  const colors = selected
    ? { backgroundColor: theme.solid, borderColor: theme.solid }
    : { backgroundColor: theme.card, borderColor: theme.inputBorder };
  return (
    <Touch
      role={role}
      aria-label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, colors]}>
        <Text ink={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailing && <Icon name={trailing} size={12} ink={ink} />}
      </View>
    </Touch>
  );
}

/** One line of chips that scrolls from edge to edge. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A chip that narrows a list to one option. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        spoken={chosen && `${label}: ${chosen.label}`}
        selected={chosen !== undefined}
        trailing="caret-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 240, paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  stripContent: { gap: 8, paddingHorizontal: GUTTER },
});
