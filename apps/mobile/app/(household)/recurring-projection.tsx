export { ProjectionScreen as default } from '@/components/upcoming/ProjectionScreen';
