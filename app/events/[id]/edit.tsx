export { EventEditorScreen as default } from '@/components/EventEditor/EventEditorScreen';
