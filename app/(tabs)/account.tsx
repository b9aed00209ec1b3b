export { AccountScreen as default } from '@/components/Account/AccountScreen';
