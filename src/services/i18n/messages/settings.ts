import { defineMessages } from '../catalogue';

export const settingsMessages = defineMessages({
  en: {
    title: 'Settings',
    pump: 'Pump',
    language: 'Language',
    languageHint: 'The decimal mark follows the device’s region: %{example}',
    volume: 'Tone volume',
    percent: '%{value}%',
    silent: 'Alarms make no sound at this volume.',
    testTone: 'Play test tone',
    practice: 'Practice',
    practiceHint: 'The idle pump offers exercises that a learner can do alone.',
    pin: 'Instructor PIN',
    pinHelp:
      'A classroom lock: it keeps learners out of the instructor’s side, and does not encrypt anything.',
    pinOn: 'A PIN is set',
    pinOff: 'No PIN is set',
    setPin: 'Set PIN',
    changePin: 'Change PIN',
    removePin: 'Remove PIN',
    choosePin: 'Choose a 4-digit PIN.',
    repeatPin: 'Type the same PIN again.',
    pinsDiffer: 'The two PINs differ. Start again.',
    pinSaved: 'PIN saved',
    removeTitle: 'Remove the PIN?',
    removeMessage: 'Anyone who knows the hidden press can then open the Instructor Panel.',
    remove: 'Remove',
    pinRemoved: 'PIN removed',
    data: 'Your data',
    transfer: 'Packs and backups',
    transferHelp: 'Move scenarios and drugs to another device, or keep a copy of everything.',
    'storage.persistent':
      'Storage is persistent: your data stays on this device until you delete it.',
    'storage.declined':
      'The browser did not give persistent storage, so it may clear your data when space runs low, or when a private window closes. Install InfuDojo to the home screen from a normal window, and keep a backup.',
    'storage.insecureOrigin':
      'There is no persistent storage, because this page is served over plain HTTP. Open it over HTTPS.',
    'storage.unavailable':
      'There is no persistent storage, because this browser offers none, as in a private window. Use a normal window, and keep a backup.',
    about: 'About',
    version: 'InfuDojo, version %{version}',
  },
  es: {
    title: 'Ajustes',
    pump: 'Bomba',
    language: 'Idioma',
    languageHint: 'El separador decimal sigue la región del dispositivo: %{example}',
    volume: 'Volumen de los tonos',
    percent: '%{value} %',
    silent: 'Con este volumen las alarmas no suenan.',
    testTone: 'Probar el tono',
    practice: 'Práctica',
    practiceHint: 'La bomba en reposo ofrece ejercicios para practicar sin instructor.',
    pin: 'PIN del instructor',
    pinHelp:
      'Es un bloqueo para el aula: impide que los estudiantes entren en la parte del instructor, y no cifra nada.',
    pinOn: 'Hay un PIN',
    pinOff: 'No hay PIN',
    setPin: 'Poner PIN',
    changePin: 'Cambiar PIN',
    removePin: 'Quitar PIN',
    choosePin: 'Elija un PIN de 4 dígitos.',
    repeatPin: 'Repita el mismo PIN.',
    pinsDiffer: 'No coinciden. Empiece de nuevo.',
    pinSaved: 'PIN guardado',
    removeTitle: '¿Quitar el PIN?',
    removeMessage:
      'Cualquiera que conozca la pulsación oculta podrá abrir el panel del instructor.',
    remove: 'Quitar',
    pinRemoved: 'PIN quitado',
    data: 'Sus datos',
    transfer: 'Paquetes y copias de seguridad',
    transferHelp: 'Lleve escenarios y fármacos a otro dispositivo, o guarde una copia de todo.',
    'storage.persistent':
      'El almacenamiento es persistente: sus datos siguen en este dispositivo hasta que usted los elimine.',
    'storage.declined':
      'El navegador no ha concedido almacenamiento persistente, así que puede borrar sus datos si falta espacio o al cerrar una ventana privada. Instale InfuDojo en la pantalla de inicio desde una ventana normal y guarde una copia de seguridad.',
    'storage.insecureOrigin':
      'No hay almacenamiento persistente porque esta página se sirve por HTTP sin cifrar. Ábrala por HTTPS.',
    'storage.unavailable':
      'No hay almacenamiento persistente porque este navegador no lo ofrece, como ocurre en una ventana privada. Use una ventana normal y guarde una copia de seguridad.',
    about: 'Acerca de',
    version: 'InfuDojo, versión %{version}',
  },
});
