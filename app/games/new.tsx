export { NewGameScreen as default } from '@/components/GameSetup/NewGameScreen';
