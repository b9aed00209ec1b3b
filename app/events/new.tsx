export { NewEventScreen as default } from '@/components/EventEditor/NewEventScreen';
