export { HouseholdScreen as default } from '@/components/settings/HouseholdScreen';
