export { CategoriesScreen as default } from '@/components/plan/CategoriesScreen';
