import { defineMessages } from '../catalogue';

/** All that the Pump screen needs of the instructor's words. */
export const accessMessages = defineMessages({
  en: { instructorPanel: 'Instructor Panel', trainingOnly: 'Training only' },
  es: { instructorPanel: 'Panel del instructor', trainingOnly: 'Solo para formación' },
});
