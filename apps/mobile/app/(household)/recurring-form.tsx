export { ItemForm as default } from '@/components/upcoming/ItemForm';
