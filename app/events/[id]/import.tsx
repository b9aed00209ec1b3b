export { ScheduleImportScreen as default } from '@/components/ScheduleImport/ScheduleImportScreen';
