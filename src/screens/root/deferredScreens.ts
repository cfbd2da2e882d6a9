/**
 * The screens that the pump's first load does not wait for. They are one chunk on purpose: Metro
 * moves whatever two chunks share into a script that loads with the first page.
 */
export {};
export { checkpointSchema } from '@/services/records/checkpointSchema';
export { LibraryScreen } from '@/screens/library/LibraryScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { PinPrompt } from '@/screens/lock/PinPrompt';
export { InstructorPanel } from '@/screens/panel/InstructorPanel';
export { EditorScreen } from '@/screens/editor/EditorScreen';
export { LogScreen } from '@/screens/log/LogScreen';
export { ScenariosScreen } from '@/screens/scenarios/ScenariosScreen';
export { ImportScreen } from '@/screens/import/ImportScreen';
export { TransferScreen } from '@/screens/transfer/TransferScreen';
export { DebriefScreen } from '@/screens/debrief/DebriefScreen';
export { HistoryScreen } from '@/screens/history/HistoryScreen';
export { PracticePage } from '@/screens/practice/PracticePage';
export { PracticeSoftKeys } from '@/screens/practice/PracticeSoftKeys';
export { PracticeSheets } from '@/screens/practice/PracticeSheets';
export { OrderCard } from '@/screens/practice/OrderCard';
export { practiceDeskOf } from '@/services/runtime/practice/practiceDesk';
export { SetWorkScreen } from '@/screens/setWork/SetWorkScreen';
