import type { Chain } from '@loyalty/contract/chain';
import type { Settings } from '../../platform/settings';

export const chainOf = (settings: Settings): Chain => ({
  name: settings.CHAIN_NAME,
  contact: settings.CHAIN_CONTACT,
  sendsMail: settings.SMTP_URL !== undefined,
});
