export { PumpScreen as default } from '@/screens/pump/PumpScreen';
