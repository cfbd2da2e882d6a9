export { InstructorLayout as default } from '@/screens/lock/InstructorLayout';
