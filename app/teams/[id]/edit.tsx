export { TeamEditorScreen as default } from '@/components/TeamEditor/TeamEditorScreen';
