export { PrivacyScreen as default } from '@/components/Account/PrivacyScreen';
