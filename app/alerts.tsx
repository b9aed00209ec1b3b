export { AlertsScreen as default } from '@/components/Alerts/AlertsScreen';
