import { defineMessages } from '../catalogue';

/** The instructor's page that makes a code, and the learner's result. */
export const setWorkMessages = defineMessages({
  en: {
    title: 'Set work',
    link: 'Make a code that gives every learner the same ten practice orders',
    skills: 'Skills',
    skillsHint: 'The ten orders are shared evenly among the skills that you choose.',
    chooseSkill: 'Choose at least one skill to get a code.',
    howTo: 'On the idle pump, learners press Practice, then Set work, and type this code.',
    sameLibrary:
      'Their device needs the same drug library as this one. If you have changed yours, send them a pack with the library. Any later change to it needs a new code.',
    practiceOff: 'Practice is turned off on this device, so the code cannot be typed here.',
    anotherSet: 'Another set',
    orders: 'The ten orders and their answers',
    loadFailed: 'The drug library could not be read.',
    answerQuestion: 'Question this order',
    stepsDone: 'Each step done',
    result: 'Set work result',
    name: 'Your name',
    nameHint: 'It goes on the page, and is not stored.',
    tapForWorking: 'Tap an order to see its feedback and its arithmetic.',
    code: 'Code %{code}',
    attempt: 'Attempt %{attempt} on this device',
    'column.order': 'Order',
    'column.answer': 'Right answer',
    'column.given': 'Learner’s answer',
    'column.result': 'Result',
  },
  es: {
    title: 'Tareas',
    link: 'Cree un código que dé a cada estudiante las mismas diez órdenes de práctica',
    skills: 'Destrezas',
    skillsHint: 'Las diez órdenes se reparten por igual entre las destrezas que elija.',
    chooseSkill: 'Elija al menos una destreza para obtener un código.',
    howTo:
      'Con la bomba en reposo, el estudiante pulsa Práctica, luego Tarea, y escribe este código.',
    sameLibrary:
      'Su dispositivo necesita la misma biblioteca de fármacos que este. Si ha cambiado la suya, envíele un paquete con la biblioteca. Cualquier cambio posterior requiere otro código.',
    practiceOff:
      'La práctica está desactivada en este dispositivo: aquí no se puede usar el código.',
    anotherSet: 'Otra tarea',
    orders: 'Las diez órdenes y sus respuestas',
    loadFailed: 'No se pudo leer la biblioteca de fármacos.',
    answerQuestion: 'Cuestionar la orden',
    stepsDone: 'Todos los pasos hechos',
    result: 'Resultado de la tarea',
    name: 'Su nombre',
    nameHint: 'Aparece en la página y no se guarda.',
    tapForWorking: 'Toque una orden para ver su corrección y sus cálculos.',
    code: 'Código %{code}',
    attempt: 'Intento %{attempt} en este dispositivo',
    'column.order': 'Orden',
    'column.answer': 'Respuesta correcta',
    'column.given': 'Respuesta dada',
    'column.result': 'Resultado',
  },
});
