export { NewTeamScreen as default } from '@/components/TeamEditor/NewTeamScreen';
