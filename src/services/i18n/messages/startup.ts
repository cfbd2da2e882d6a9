import { defineMessages } from '../catalogue';

export const startupMessages = defineMessages({
  en: {
    accept: 'I understand',
    forInstructors: 'For instructors',
    waysIn:
      'To open the Instructor Panel, hold three fingers on the pump for two seconds, or hold the “Training only” label for two seconds.',

    resumeTitle: 'Resume the last session?',
    resumeWhen: 'It stopped on %{when}.',
    resume: 'Resume',
    startAfresh: 'Start afresh',
    resumeFailed: 'The last session could not be resumed. Its log is in History.',

    'openElsewhere.title': 'InfuDojo is open elsewhere',
    'openElsewhere.text':
      'It is already open in another tab or window. Use that one, or close it and this one will carry on by itself.',
    'insecureOrigin.title': 'Nothing can be saved at this address',
    'insecureOrigin.text':
      'This page came over plain HTTP, and browsers give storage only to HTTPS addresses. Open it with https://, or ask whoever runs the site to turn HTTPS on.',
    'unavailable.title': 'Nothing can be saved in this window',
    'unavailable.text':
      'The browser gives this page no storage, as happens in a private window. Open InfuDojo in an ordinary window of an up-to-date browser.',
    'newerVersion.title': 'Your data is from a newer version',
    'newerVersion.text':
      'A newer version of InfuDojo saved the data on this device, so this one has left it untouched. Update the app to use it again.',
    'wontOpen.title': 'Your saved data could not be opened',
    'wontOpen.text':
      'Nothing has been erased. Free some space on this device, then close InfuDojo and open it again.',
    pumpStillWorks:
      'The pump still works with the built-in drugs and scenarios, but nothing is kept once the app closes.',
    continueUnsaved: 'Continue without saving',

    writesFailingTitle: 'The log is not being saved',
    writesFailingText:
      'Storage is full or failing. The pump keeps running, and the events are kept in memory and tried again. Free some space, or export the log before you close the app.',

    errorTitle: 'This screen stopped working',
    errorText: 'Your saved data is safe, and the pump has kept its state.',
    errorAgain: 'If it happens again on the pump itself, reset the pump.',
    resetPump: 'Reset the pump',
  },
  es: {
    accept: 'Entendido',
    forInstructors: 'Para instructores',
    waysIn:
      'Para abrir el panel del instructor, mantenga tres dedos sobre la bomba durante dos segundos, o mantenga pulsada dos segundos la etiqueta «Solo para formación».',

    resumeTitle: '¿Retomar la última sesión?',
    resumeWhen: 'Se detuvo el %{when}.',
    resume: 'Retomar',
    startAfresh: 'Empezar de cero',
    resumeFailed: 'No se pudo retomar la última sesión. Su registro está en el Historial.',

    'openElsewhere.title': 'InfuDojo está abierto en otro lugar',
    'openElsewhere.text':
      'Ya está abierto en otra pestaña o ventana. Use esa, o ciérrela y esta continuará por sí sola.',
    'insecureOrigin.title': 'En esta dirección no se puede guardar nada',
    'insecureOrigin.text':
      'Esta página llegó por HTTP sin cifrar, y los navegadores solo dan almacenamiento a las direcciones HTTPS. Ábrala con https://, o pida a quien administra el sitio que active HTTPS.',
    'unavailable.title': 'En esta ventana no se puede guardar nada',
    'unavailable.text':
      'El navegador no da almacenamiento a esta página, como ocurre en una ventana privada. Abra InfuDojo en una ventana normal de un navegador actualizado.',
    'newerVersion.title': 'Sus datos son de una versión más reciente',
    'newerVersion.text':
      'Una versión más reciente de InfuDojo guardó los datos de este dispositivo, así que esta los ha dejado intactos. Actualice la aplicación para volver a usarlos.',
    'wontOpen.title': 'No se pudieron abrir sus datos guardados',
    'wontOpen.text':
      'No se ha borrado nada. Libere espacio en este dispositivo, cierre InfuDojo y vuelva a abrirlo.',
    pumpStillWorks:
      'La bomba sigue funcionando con los fármacos y escenarios incluidos, pero no se conserva nada al cerrar la aplicación.',
    continueUnsaved: 'Continuar sin guardar',

    writesFailingTitle: 'El registro no se está guardando',
    writesFailingText:
      'El almacenamiento está lleno o falla. La bomba sigue funcionando, y los eventos se conservan en memoria y se reintentan. Libere espacio, o exporte el registro antes de cerrar la aplicación.',

    errorTitle: 'Esta pantalla ha dejado de funcionar',
    errorText: 'Sus datos guardados están a salvo, y la bomba conserva su estado.',
    errorAgain: 'Si vuelve a ocurrir en la propia bomba, restablézcala.',
    resetPump: 'Restablecer la bomba',
  },
});
