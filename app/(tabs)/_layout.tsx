export { TabLayout as default } from '@/components/Shell/TabLayout';
