export { FigureEntriesScreen as default } from '@/components/activity/FigureEntriesScreen';
