import { DAY_MS, HOUR_MS } from '@loyalty/rules/jst';
import { mailboxOf } from '@loyalty/rules/text';
import type { Context } from '../context';
import { spendTry, type Limit } from '../limits';
import type { Settings } from '../settings';

/** Plain text, and none of it typed by a stranger: anyone can name any address. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: string; contentType: string }[];
}

/** Counted apart, so that bookings made in someone's name cannot hold up their reset code. */
type MailKind = 'code' | 'booking';

// All three together stay under the app's own 15 seconds.
const SMTP_TIMEOUTS = { connectionTimeout: 4_000, greetingTimeout: 4_000, socketTimeout: 6_000 };

export const mailLimits = (kind: MailKind): Limit[] => [
  { name: `${kind}-mail-hour`, max: 5, windowMs: HOUR_MS },
  { name: `${kind}-mail-day`, max: 12, windowMs: DAY_MS },
];

/** Counts one mail against its recipient's limits, or throws RATE_LIMITED. Call it outside a transaction. */
export async function spendMail(context: Context, kind: MailKind, to: string, now: number): Promise<void> {
  for (const limit of mailLimits(kind)) await spendTry(context, limit, mailboxOf(to), now);
}

const senderOf = ({ MAIL_FROM, PUBLIC_URL }: Settings): string =>
  MAIL_FROM ?? `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`;

/** Says whether the SMTP server took the mail, and never throws. Call `spendMail` first. */
export async function deliverMail({ settings, log }: Context, mail: Mail): Promise<boolean> {
  if (!settings.SMTP_URL) return false;
  try {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url: settings.SMTP_URL, ...SMTP_TIMEOUTS }).sendMail({
      ...mail,
      from: { name: settings.CHAIN_NAME, address: senderOf(settings) },
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
    return true;
  } catch (error) {
    // The error's message quotes the SMTP server, which quotes the address.
    const { code, command, responseCode } = error as Record<string, unknown>;
    log.warn({ code, command, responseCode }, 'mail not sent');
    return false;
  }
}
