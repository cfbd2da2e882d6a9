import { useEffect, useRef, useState } from 'react';

import type { PickedFile } from '@/services/ports';
import { openFile, type OpenedFile } from '@/services/transfer/openFile';
import { stage } from '@/services/transfer/pace';
import type { ImportChoices } from '@/services/transfer/previewLibrary';

import { useRuntime } from '../hooks';
import { importDeskOf, type ImportDesk } from './importDesk';
import { createPace } from './pacer';
import { previewFile, type FilePreview } from './previewFile';

interface Answer {
  preview?: FilePreview;
  failure?: { error: unknown };
}

interface FilePreviewing extends Answer {
  /** From 0 to 1 until the answer is that of the present choices. The last one stays meanwhile. */
  reading: number | null;
  choices: ImportChoices;
  choose(choices: ImportChoices): void;
}

export function useImportDesk(): ImportDesk {
  return importDeskOf(useRuntime());
}

/** Opens the file once, and compares it with the device again whenever a choice changes. */
export function useFilePreview(file: PickedFile): FilePreviewing {
  const runtime = useRuntime();
  const opening = useRef<Promise<OpenedFile>>(null);
  const [choices, choose] = useState<ImportChoices>({});
  const [progress, setProgress] = useState(0);
  const [answer, setAnswer] = useState<Answer & { to?: ImportChoices }>({});

  useEffect(() => {
    let wanted = true;
    const pace = createPace(runtime.services.clock, (done) => wanted && setProgress(done));
    const settle = (result: Answer): void => {
      if (!wanted) return;
      setAnswer({ ...result, to: choices });
      setProgress(0);
    };
    opening.current ??= openFile(file, stage(pace, 0, 0.6));
    opening.current
      .then((opened) => previewFile(runtime, opened, choices, stage(pace, 0.6, 1)))
      .then(
        (preview) => settle({ preview }),
        (error: unknown) => settle({ failure: { error } }),
      );
    return () => {
      wanted = false;
    };
  }, [runtime, file, choices]);

  const { preview, failure, to } = answer;
  return { preview, failure, reading: to === choices ? null : progress, choices, choose };
}
