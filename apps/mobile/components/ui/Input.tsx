import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { FONTS, RADIUS, TOUCH, usePalette, type Theme } from '@/constants/theme';
import { useLockState } from '@/hooks/lock-state';
import { t } from '@/locales/i18n';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MOST_SCALE, useFittedSize, useTextScale } from './text-scale';

export interface InputProps extends TextInputProps {
  icon?: IconName;
  prefix?: string;
  invalid?: boolean;
  large?: boolean;
  /** Its text shrinks to stay whole. */
  figure?: boolean;
  ref?: Ref<TextInput>;
}

/** The box of a text input, and of the buttons that look like one. */
export function inputBox(theme: Theme, invalid = false): ViewStyle[] {
  return [styles.box, { backgroundColor: theme.card, borderColor: invalid ? theme.tones.over.bar : theme.inputBorder }];
}

export function Input({
  icon,
  prefix,
  invalid,
  large,
  figure,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const theme = usePalette();
  const [focused, setFocused] = useState(false);
  const wanted = (large ? 26 : 16) * useTextScale(large ? MOST_SCALE.title : undefined);
  const [fontSize, measure] = useFittedSize((figure && props.value) || '', wanted);
  const ring = invalid ? theme.tones.over.bar : theme.ink.link;
  return (
    <View style={[inputBox(theme, invalid), focused && { borderColor: ring, boxShadow: `0 0 0 1px ${ring}` }]}>
      {icon && <Icon name={icon} />}
      {prefix ? (
        <Text variant={large ? 'title' : 'row'} ink="muted" aria-hidden>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        {...props}
        // A form opened by a link waits behind the lock screen, and must not raise the keyboard over it.
        autoFocus={autoFocus && !useLockState.getState().locked}
        allowFontScaling={false}
        onLayout={figure ? measure : undefined}
        aria-invalid={invalid}
        placeholderTextColor={theme.ink.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, { fontSize, color: theme.ink.strong }, large && styles.large]}
      />
    </View>
  );
}

export function SearchInput(props: InputProps): ReactElement {
  const label = t('common.search');
  return (
    <Input
      icon="search"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH + 2,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  // The box shows the focus in place of the browser's outline.
  text: {
    flex: 1,
    minWidth: 0,
    width: 0,
    minHeight: TOUCH,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontFamily: FONTS.bold },
});
