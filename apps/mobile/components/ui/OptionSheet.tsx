import { folded } from '@planner/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locales/i18n';
import { Icon } from './Icon';
import { SearchInput } from './Input';
import { Sheet } from './Sheet';
import { Column } from './Stacks';
import { Text } from './Text';
import { Touch } from './Touch';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

const SEARCH_FROM = 14;
const MOST_SHOWN = 40;

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const matching = options.filter(({ label, detail = '' }) =>
    folded(`${label} ${detail}`).includes(folded(search.trim())),
  );
  const choose = (option: Option<Value>): void => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchInput value={search} onChangeText={setSearch} />}
      <View role="radiogroup" aria-label={title}>
        {matching.slice(0, MOST_SHOWN).map((option) => (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => choose(option)}
            style={styles.option}
          >
            {option.leading}
            <Column gap={0} grow>
              <Text variant="row">{option.label}</Text>
              {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
            </Column>
            {option.value === value && <Icon name="check" ink="link" />}
          </Touch>
        ))}
      </View>
      {matching.length === 0 && <Text center>{t('common.noMatches')}</Text>}
      {matching.length > MOST_SHOWN && (
        <Text variant="caption" center>
          {t('common.searchForMore', { count: matching.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 4 },
});
