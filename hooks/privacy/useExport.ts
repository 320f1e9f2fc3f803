import { useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useToday';
import { downloadExport, mailExportLink } from '@/services/api/generated/sdk.gen';

interface Export {
  fileName: string;
  /** The last way that succeeded. */
  result: 'saved' | 'mailed' | null;
  saveFile: Action<[]>;
  mailLink: Action<[]>;
}

export function useExport(): Export {
  const { files } = useAdapters();
  const fileName = `nahbei-${useToday()}.json`;
  const [result, setResult] = useState<Export['result']>(null);

  const saveFile = useAction(async () => {
    const { data } = await downloadExport();
    const bytes = new TextEncoder().encode(JSON.stringify(data, null, 2));
    const outcome = await files.saveFile({ fileName, mimeType: 'application/json', bytes });
    if (outcome === 'saved') setResult('saved');
  });

  const mailLink = useAction(async () => {
    await mailExportLink();
    setResult('mailed');
  });

  return { fileName, result, saveFile, mailLink };
}
