import { defineMessages } from '../catalogue';

export const sharingMessages = defineMessages({
  en: {
    print: 'Print',
    sharePdf: 'Share PDF',
    printFailed: 'Could not make the page — try again',
    kept: 'Sharing is not available on this device. The file is kept at %{path}',
    failed: 'Could not export — try again',
  },
  es: {
    print: 'Imprimir',
    sharePdf: 'Compartir PDF',
    printFailed: 'No se pudo crear la página — inténtelo de nuevo',
    kept: 'No se puede compartir desde este dispositivo. El archivo se conserva en %{path}',
    failed: 'No se pudo exportar — inténtelo de nuevo',
  },
});
