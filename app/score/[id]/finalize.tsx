export { FinalizeScreen as default } from '@/components/Finalize/FinalizeScreen';
