export { RosterImportScreen as default } from '@/components/Roster/RosterImportScreen';
