export { CrashScreen as ErrorBoundary } from '@/components/Shell/CrashScreen';
export { RootLayout as default } from '@/components/Shell/RootLayout';
