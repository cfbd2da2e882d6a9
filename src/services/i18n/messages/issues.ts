import { defineMessages } from '../catalogue';

/** The codes that any schema may give a field. */
export const issueMessages = defineMessages({
  en: {
    required: 'This is required.',
    tooLong: 'This is too long. Shorten it.',
    notPositive: 'Must be more than 0.',
    notWhole: 'Must be a whole number.',
    outOfRange: 'This is out of range.',
    between: 'Must be from %{min} to %{max}.',
    invalid: 'This is not valid.',
  },
  es: {
    required: 'Este dato es obligatorio.',
    tooLong: 'Es demasiado largo. Acórtelo.',
    notPositive: 'Debe ser mayor que 0.',
    notWhole: 'Debe ser un número entero.',
    outOfRange: 'Está fuera del intervalo permitido.',
    between: 'Debe estar entre %{min} y %{max}.',
    invalid: 'Este dato no es válido.',
  },
});
