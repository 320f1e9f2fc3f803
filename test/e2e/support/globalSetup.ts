import { buildPreviewBundle } from './previewBundle';
import { createContactSheets } from '../../screenshots/support/contactSheets';

/** Builds the bundle before the run. The returned function is Playwright's global teardown. */
export default async function setUpRun() {
  const startedAt = new Date();
  await buildPreviewBundle();
  return () => createContactSheets(startedAt);
}
