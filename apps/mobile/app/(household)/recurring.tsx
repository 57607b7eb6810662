export { ItemScreen as default } from '@/components/upcoming/ItemScreen';
