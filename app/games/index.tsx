export { GameListScreen as default } from '@/components/Browse/GameListScreen';
