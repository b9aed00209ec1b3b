export { JoinScreen as default } from '@/components/Scorers/JoinScreen';
