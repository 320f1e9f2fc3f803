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

/** Returns a function that downloads a PDF and opens the share sheet. It rejects on a failure, as a form needs. */
export function usePdfSharing(): (request: PdfRequest) => Promise<void> {
  const { files } = useAdapters();
  return async ({ fileName, downloadPdf }) => {
    const { data } = await downloadPdf(BINARY_OPTIONS);
    const bytes = new Uint8Array(data as ArrayBuffer);
    // A captive portal answers 200 with its own page.
    if (String.fromCharCode(...bytes.subarray(0, 5)) !== '%PDF-') throw new ApiError('unexpected_response');
    await files.shareFile({ fileName, mimeType: 'application/pdf', bytes });
  };
}

/** Shares a PDF from a button. A failure offers a retry. */
export function useSharePdf(): { sharePdf: (request: PdfRequest) => Promise<void>; isPending: boolean } {
  const { run, isPending } = useAction(usePdfSharing());
  return { sharePdf: run, isPending };
}
