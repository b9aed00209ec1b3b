export { OrganizationEditorScreen as default } from '@/components/Organization/OrganizationEditorScreen';
