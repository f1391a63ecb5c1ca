import '../global.css';

export { CrashScreen as ErrorBoundary } from '@/ui/shell/problems';
export { Root as default } from '@/ui/shell/root';

export const unstable_settings = { anchor: '(main)' };
