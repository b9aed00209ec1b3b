export { GameEditorScreen as default } from '@/components/GameSetup/GameEditorScreen';
