export { CourtScorersScreen as default } from '@/components/Scorers/CourtScorersScreen';
