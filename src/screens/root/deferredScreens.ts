/**
 * The screens that the pump's first load does not wait for. They are one chunk on purpose: Metro
 * moves whatever two chunks share into a script that loads with the first page.
 */
export { DebriefScreen } from '@/screens/debrief/DebriefScreen';
export { EditorScreen } from '@/screens/editor/EditorScreen';
export { HistoryScreen } from '@/screens/history/HistoryScreen';
export { ImportScreen } from '@/screens/import/ImportScreen';
export { LibraryScreen } from '@/screens/library/LibraryScreen';
export { PinPrompt } from '@/screens/lock/PinPrompt';
export { LogScreen } from '@/screens/log/LogScreen';
export { InstructorPanel } from '@/screens/panel/InstructorPanel';
export { OrderCard } from '@/screens/practice/OrderCard';
export { PracticePage } from '@/screens/practice/PracticePage';
export { PracticeSheets } from '@/screens/practice/PracticeSheets';
export { PracticeSoftKeys } from '@/screens/practice/PracticeSoftKeys';
export { ScenariosScreen } from '@/screens/scenarios/ScenariosScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { SetWorkScreen } from '@/screens/setWork/SetWorkScreen';
export { TransferScreen } from '@/screens/transfer/TransferScreen';
export { checkpointSchema } from '@/services/records/checkpointSchema';
export { practiceDeskOf } from '@/services/runtime/practice/practiceDesk';
