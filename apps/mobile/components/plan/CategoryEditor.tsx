import { categoryDraft, saveCategory, setCategoryArchived, type CategoryRecord } from '@planner/core';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Dot, Icon } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/OptionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { CATEGORY_COLORS, CATEGORY_ICONS } from '@/constants/categories';
import { RADIUS, TOUCH, usePalette } from '@/constants/theme';
import { useDraft, useSubmit } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { useCategoryInUse } from '@/hooks/plan';
import { useAttempt } from '@/hooks/writing';
import { t } from '@/locales/i18n';

export function categoryKindOptions(): Option<CategoryRecord['kind']>[] {
  return (['expense', 'income'] as const).map((value) => ({ value, label: t(`plan.category.kinds.${value}`) }));
}

interface SwatchesProps {
  label: string;
  options: { value: string; label: string; picture: ReactNode }[];
  value: string;
  onChange(value: string): void;
}

function Swatches({ label, options, value, onChange }: SwatchesProps): ReactElement {
  const borderColor = usePalette().ink.link;
  return (
    <FieldFrame label={label}>
      <Row wrap gap={0} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touch
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.swatch, option.value === value && { borderColor }]}
          >
            {option.picture}
          </Touch>
        ))}
      </Row>
    </FieldFrame>
  );
}

interface CategoryEditorProps {
  /** Left out for a new category of `kind`. */
  category?: CategoryRecord;
  kind: CategoryRecord['kind'];
  onClose(): void;
}

export function CategoryEditor({ category, kind, onClose }: CategoryEditorProps): ReactElement {
  const { categories } = useHousehold();
  const attempt = useAttempt();
  const inUse = useCategoryInUse(category?.id);
  const unusedColor = Object.values(CATEGORY_COLORS).find(
    (color) => !categories.some((other) => other.color === color),
  );
  const form = useDraft(
    categoryDraft,
    category ?? { name: '', kind, color: unusedColor ?? CATEGORY_COLORS.blue, icon: 'tag' },
  );
  const submit = useSubmit(form, (scope, draft) => saveCategory(scope, draft, category?.id), onClose);
  const [color, icon] = useWatch({ control: form.control, name: ['color', 'icon'] });
  const colors = (Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[]).map((name) => ({
    value: CATEGORY_COLORS[name],
    label: t(`plan.category.colors.${name}`),
    picture: <Dot color={CATEGORY_COLORS[name]} size={28} />,
  }));
  const icons = CATEGORY_ICONS.map((name) => ({
    value: name,
    label: t(`plan.category.icons.${name}`),
    picture: <Icon name={name} size={20} ink="body" color={name === icon ? color : undefined} />,
  }));

  return (
    <Sheet title={t(category ? 'plan.category.edit' : 'plan.category.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} />
      {inUse ? (
        <Text variant="caption">{t('problem.categoryInUse')}</Text>
      ) : (
        <ChoiceField form={form} name="kind" label={t('common.kind')} options={categoryKindOptions()} />
      )}
      <Swatches
        label={t('plan.category.color')}
        options={colors}
        value={color}
        onChange={(value) => form.setValue('color', value)}
      />
      <Swatches
        label={t('plan.category.icon')}
        options={icons}
        value={icon}
        onChange={(value) => form.setValue('icon', value)}
      />
      <Row>
        {category && (
          <Button
            grow
            look="outline"
            label={t(category.archived ? 'common.restore' : 'common.archive')}
            onPress={() =>
              attempt((scope) => setCategoryArchived(scope, category.id, !category.archived), { onDone: onClose })
            }
          />
        )}
        <Button grow label={t('common.save')} onPress={submit} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: '16.6%',
    minWidth: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
});
