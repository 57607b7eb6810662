export { EntryScreen as default } from '@/components/activity/EntryScreen';
