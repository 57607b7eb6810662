export { PlanEditScreen as default } from '@/components/plan/PlanEditScreen';
