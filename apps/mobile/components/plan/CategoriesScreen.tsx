import type { CategoryRecord } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyBox } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { CategoryEditor, categoryKindOptions } from './CategoryEditor';

export function CategoriesScreen(): ReactElement {
  const [kind, setKind] = useState<CategoryRecord['kind']>('expense');
  const [editing, setEditing] = useState<{ category?: CategoryRecord } | null>(null);
  const ofKind = useHousehold().categories.filter((category) => category.kind === kind);
  const rows = (archived: boolean): ReactElement[] =>
    ofKind
      .filter((category) => category.archived === archived)
      .map((category) => (
        <ListRow
          key={category.id}
          title={category.name}
          details={[category.carryFrom && t('plan.category.carries')]}
          leading={<CategoryDisc category={category} />}
          onPress={() => setEditing({ category })}
        />
      ));
  const [current, archived] = [rows(false), rows(true)];

  return (
    <Screen
      title={t('plan.categories')}
      pinned={
        <Segmented label={t('plan.categories')} options={categoryKindOptions()} value={kind} onChange={setKind} />
      }
      add={{ label: t('plan.category.add'), onPress: () => setEditing({}) }}
    >
      {current.length > 0 ? <RowsCard>{current}</RowsCard> : <EmptyBox text={t('plan.category.empty')} />}
      {archived.length > 0 && (
        <Section testID="archived" title={t('common.archived')}>
          <RowsCard>{archived}</RowsCard>
        </Section>
      )}
      {editing && <CategoryEditor category={editing.category} kind={kind} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
