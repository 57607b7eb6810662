export { GoalEntryScreen as default } from '@/components/goals/GoalEntryScreen';
