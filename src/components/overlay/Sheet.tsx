import type { ReactElement } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { Dialog, type DialogProps } from './Dialog';
import { DialogBody, type DialogBodyProps } from './DialogBody';

/** A small task over the screen. It is open for as long as it is rendered. */
export function Sheet({
  children,
  actions,
  error,
  ...dialog
}: DialogProps & DialogBodyProps): ReactElement {
  return (
    <Dialog {...dialog}>
      {/* iOS shows a modal over another only when it is rendered inside it. */}
      <ConfirmProvider>
        <DialogBody actions={actions} error={error}>
          {children}
        </DialogBody>
      </ConfirmProvider>
    </Dialog>
  );
}
