export { GoalEntryFormScreen as default } from '@/components/goals/GoalEntryFormScreen';
