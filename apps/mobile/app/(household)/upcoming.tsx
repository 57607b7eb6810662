export { UpcomingScreen as default } from '@/components/upcoming/UpcomingScreen';
