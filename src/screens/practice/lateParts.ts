import { deferred } from '@/screens/root/deferred';

// What the Pump screen shows of practice. None of it is in the pump's first load.

export const PracticePage = deferred('PracticePage');
export const PracticeSoftKeys = deferred('PracticeSoftKeys');
export const PracticeSheets = deferred('PracticeSheets');
export const OrderCard = deferred('OrderCard');
