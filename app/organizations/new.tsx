export { NewOrganizationScreen as default } from '@/components/Organization/NewOrganizationScreen';
