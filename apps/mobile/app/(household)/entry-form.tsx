export { EntryFormScreen as default } from '@/components/activity/EntryFormScreen';
