export { PayCycleScreen as default } from '@/components/plan/PayCycleScreen';
