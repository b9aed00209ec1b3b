export { TeamScreen as default } from '@/components/Team/TeamScreen';
