export { InstructorLayout as default } from '@/screens/lock/InstructorLayout';
export { ScreenError as ErrorBoundary } from '@/screens/lock/ScreenError';
