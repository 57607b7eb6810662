import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Frame } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { choiceIfValid, useRouteQuery } from '@/hooks/navigation';
import { useNewItem } from '@/hooks/upcoming';
import { t } from '@/locales/i18n';
import { CalendarView } from './CalendarView';
import { ItemsView } from './ItemsView';
import { ReviewView } from './ReviewView';

const VIEWS = ['review', 'calendar', 'items'] as const;

export function UpcomingScreen(): ReactElement {
  const view = choiceIfValid(VIEWS, useRouteQuery<'view'>().view) ?? 'review';
  const newItem = useNewItem();
  return (
    <Frame
      title={t('upcoming.title')}
      add={{ label: t('upcoming.add'), onPress: newItem }}
      pinned={
        <Segmented
          label={t('upcoming.viewLabel')}
          options={VIEWS.map((value) => ({ value, label: t(`upcoming.view.${value}`) }))}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
      }
    >
      {view === 'review' && <ReviewView />}
      {view === 'calendar' && <CalendarView />}
      {view === 'items' && <ItemsView />}
    </Frame>
  );
}
