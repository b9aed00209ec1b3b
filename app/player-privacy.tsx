export { PlayerPrivacyScreen as default } from '@/components/PlayerPrivacy/PlayerPrivacyScreen';
