export { PlayerScreen as default } from '@/components/Player/PlayerScreen';
