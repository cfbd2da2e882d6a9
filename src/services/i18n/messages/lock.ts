import { defineMessages } from '../catalogue';

export const lockMessages = defineMessages({
  en: {
    title: 'Instructor PIN',
    enterPin: 'Enter the 4-digit PIN.',
    digitsTyped: '%{typed} of %{length} digits typed',
    deleteDigit: 'Delete the last digit',
    wrongPin: 'Wrong PIN. Try again.',
    checkFailed: 'Could not check the PIN — try again',
    mustWait: 'Too many wrong PINs.',
    nextTryIn: 'Next try in %{time}',
    forgotPin: 'Forgot PIN',
    forgotTitle: 'Clear the PIN in one hour?',
    forgotMessage: 'No data is deleted. Typing the right PIN before then cancels it.',
    forgotConfirm: 'Start the hour',
    clearsIn: 'The PIN will be cleared in %{time}. The right PIN cancels this.',
    pinCleared:
      '“Forgot PIN” cleared the PIN on %{date}. No data was deleted. Set a new PIN in Settings.',
    dismiss: 'Dismiss',
  },
  es: {
    title: 'PIN del instructor',
    enterPin: 'Introduzca el PIN de 4 dígitos.',
    digitsTyped: '%{typed} de %{length} dígitos introducidos',
    deleteDigit: 'Borrar el último dígito',
    wrongPin: 'PIN incorrecto. Inténtelo de nuevo.',
    checkFailed: 'No se pudo comprobar el PIN — inténtelo de nuevo',
    mustWait: 'Demasiados PIN incorrectos.',
    nextTryIn: 'Próximo intento en %{time}',
    forgotPin: 'Olvidé el PIN',
    forgotTitle: '¿Borrar el PIN dentro de una hora?',
    forgotMessage: 'No se elimina ningún dato. Si antes introduce el PIN correcto, se cancela.',
    forgotConfirm: 'Iniciar la espera',
    clearsIn: 'El PIN se borrará en %{time}. El PIN correcto lo cancela.',
    pinCleared:
      '«Olvidé el PIN» borró el PIN el %{date}. No se eliminó ningún dato. Ponga un PIN nuevo en Ajustes.',
    dismiss: 'Entendido',
  },
});
