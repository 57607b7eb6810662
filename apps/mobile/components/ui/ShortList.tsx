import { useState, type ReactElement, type ReactNode } from 'react';
import { t } from '@/locales/i18n';
import { Button } from './Button';
import { RowsCard } from './Card';

interface ShortListProps {
  rows: readonly ReactElement[];
  atFirst: number;
  /** A last row that always shows. */
  children?: ReactNode;
}

const ROWS_A_TAP = 25;

/** A card of rows that shows the first few, and more on request. */
export function ShortList({ rows, atFirst, children }: ShortListProps): ReactElement {
  const [shown, setShown] = useState(atFirst);
  const more = Math.min(ROWS_A_TAP, rows.length - shown);
  return (
    <RowsCard>
      {rows.slice(0, shown)}
      {more > 0 && (
        <Button look="link" label={t('common.showMore', { count: more })} onPress={() => setShown(shown + more)} />
      )}
      {children}
    </RowsCard>
  );
}
