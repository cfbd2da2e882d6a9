import { defineMessages } from '../catalogue';

export const sharingMessages = defineMessages({
  en: {
    kept: 'Sharing is not available on this device. The file is kept at %{path}',
    failed: 'Could not export — try again',
  },
  es: {
    kept: 'No se puede compartir desde este dispositivo. El archivo se conserva en %{path}',
    failed: 'No se pudo exportar — inténtelo de nuevo',
  },
});
