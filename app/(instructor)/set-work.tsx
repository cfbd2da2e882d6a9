import { deferred } from '@/screens/root/deferred';

export default deferred('SetWorkScreen');
