export { CategoryScreen as default } from '@/components/plan/CategoryScreen';
