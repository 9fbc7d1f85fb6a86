import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/run';

/** Set E2E_SITE to a site that is already built, and the browser tests skip their build. */
export const SITE_DIR = process.env.E2E_SITE ?? join(ROOT, 'dist/site');
