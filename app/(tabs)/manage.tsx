export { ManageScreen as default } from '@/components/Portal/ManageScreen';
