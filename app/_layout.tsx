export { AppShell as default } from '@/components/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
