import { ApiError } from '@/services/api/errors';

import { useAction } from './useAction';
import { useAdapters } from './useAdapters';

// The generated client would ask for a Blob, which React Native cannot read, and validate it as text.
const BINARY_OPTIONS = { responseType: 'arraybuffer', responseValidator: undefined } as const;

export interface PdfRequest {
  /** With its extension. It holds no person's name, because other apps see it. */
  fileName: string;
  /** Calls the generated function with `options` spread into its own. */
  downloadPdf: (options: typeof BINARY_OPTIONS) => Promise<{ data: unknown }>;
}

/** Downloads a PDF and opens the share sheet, from which it can be printed. A failure offers a retry. */
export function useSharePdf(): { sharePdf: (request: PdfRequest) => Promise<void>; isPending: boolean } {
  const { files } = useAdapters();
  const { run, isPending } = useAction(async ({ fileName, downloadPdf }: PdfRequest) => {
    const { data } = await downloadPdf(BINARY_OPTIONS);
    const bytes = new Uint8Array(data as ArrayBuffer);
    // A captive portal answers 200 with its own page.
    if (String.fromCharCode(...bytes.subarray(0, 5)) !== '%PDF-') throw new ApiError('unexpected_response');
    await files.shareFile({ fileName, mimeType: 'application/pdf', bytes });
  });
  return { sharePdf: run, isPending };
}
