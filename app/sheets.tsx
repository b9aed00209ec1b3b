export { StatSheetsScreen as default } from '@/components/Sheets/StatSheetsScreen';
