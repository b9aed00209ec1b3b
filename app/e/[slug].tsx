export { EventScreen as default } from '@/components/Event/EventScreen';
