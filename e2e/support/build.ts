import { chromiumPath } from '../../scripts/lib/chromium';
import { buildSite } from '../../scripts/lib/site';
import { SITE_DIR } from './site';

export async function setup() {
  chromiumPath();
  if (!process.env.E2E_SITE) await buildSite(SITE_DIR);
}
