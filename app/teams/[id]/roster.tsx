export { RosterEditorScreen as default } from '@/components/Roster/RosterEditorScreen';
