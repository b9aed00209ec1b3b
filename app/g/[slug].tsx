export { GameScreen as default } from '@/components/Game/GameScreen';
