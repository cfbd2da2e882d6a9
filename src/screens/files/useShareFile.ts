import { useState } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { sharingMessages } from '@/services/i18n/messages/sharing';
import type { OutgoingFile, ShareResult } from '@/services/ports';
import { useServices } from '@/services/runtime/hooks';

/** Neither call rejects: the user is told of a failure, and of a file that could only be kept. */
interface Sharing {
  share: (makeFile: () => OutgoingFile | Promise<OutgoingFile>) => Promise<void>;
  sharePdf: (name: string, html: string) => Promise<void>;
  isSharing: boolean;
}

export function useShareFile(): Sharing {
  const t = useTranslator(sharingMessages);
  const { files } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function report(share: () => Promise<ShareResult>): Promise<void> {
    setIsSharing(true);
    const result = await share().catch(() => null);
    setIsSharing(false);
    if (!result) showNotice(t('failed'), { tone: 'danger' });
    else if (result.outcome === 'kept') showNotice(t('kept', { path: result.path }));
  }

  return {
    share: (makeFile) => report(async () => files.share(await makeFile())),
    sharePdf: (name, html) => report(() => files.sharePdf(name, html)),
    isSharing,
  };
}
