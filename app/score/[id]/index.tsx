export { CaptureScreen as default } from '@/components/Capture/CaptureScreen';
