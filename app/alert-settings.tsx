export { AlertSettingsScreen as default } from '@/components/Alerts/AlertSettingsScreen';
