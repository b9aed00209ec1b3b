export { EventOverviewScreen as default } from '@/components/EventEditor/EventOverviewScreen';
