import { servePreview } from '../../dev/servePreview';

/** Playwright's global setup. */
export default async function setUpPreview(): Promise<void> {
  process.env.PREVIEW_URL = await servePreview();
}
