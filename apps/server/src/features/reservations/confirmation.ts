import type { Reservation } from '@loyalty/contract/reservations';
import type { Language } from '@loyalty/rules/format';
import { toMs } from '@loyalty/rules/jst';
import { HOLD_MS } from '@loyalty/rules/reservations/limits';
import { formatVisit } from '@loyalty/rules/reservations/wording';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Context } from '../../platform/context';
import { deliverMail, spendMail } from '../../platform/mail/mail';
import { Refusal } from '../../platform/refusal';
import { manageUrl } from './manage';

const WORDS = {
  ja: {
    subject: 'ご予約を承りました',
    number: '予約番号',
    when: '日時',
    party: '人数',
    branch: '店舗',
    address: '住所',
    phone: '電話',
    link: 'ご予約の確認・キャンセル',
    notYou: 'お心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    subject: 'Your table is booked',
    number: 'Booking number',
    when: 'When (Japan time)',
    party: 'Party size',
    branch: 'Branch',
    address: 'Address',
    phone: 'Phone',
    link: 'View or cancel',
    notYou: 'If you did not make this booking, you can ignore this mail.',
  },
};

/** Leaves out the name and the request: anyone may type those, and have them mailed to any address. */
function describe(context: Context, reservation: Reservation, language: Language): string {
  const words = WORDS[language];
  const { number, party, store } = reservation;
  const link = context.settings.PUBLIC_URL && `${manageUrl(context, reservation)}?lang=${language}`;
  return [
    [words.number, number],
    [words.when, formatVisit(reservation, language)],
    [words.party, party],
    [words.branch, store.name],
    [words.address, store.address],
    [words.phone, store.phone],
    [words.link, link],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

/** The table is booked whatever becomes of the mail, so neither a full quota nor a slow SMTP server holds up the reply. */
export async function mailConfirmation(
  context: Context,
  to: string,
  reservation: Reservation,
  language: Language,
  now: number,
): Promise<void> {
  try {
    await spendMail(context, 'booking', to, now);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  const { subject, notYou } = WORDS[language];
  const chain = context.settings.CHAIN_NAME;
  const content = calendarFile(context, reservation, language, now);
  void deliverMail(context, {
    to,
    subject: `[${chain}] ${subject}`,
    text: `${subject}\n\n${describe(context, reservation, language)}\n\n${notYou}\n${chain}\n`,
    attachments: [{ filename: 'booking.ics', contentType: 'text/calendar', content }],
  });
}

export function calendarFile(
  context: Context,
  reservation: Reservation,
  language: Language,
  now: number,
): string {
  const start = toMs(reservation.startsAt);
  const event = {
    id: reservation.id,
    stamp: new Date(now),
    start: new Date(start),
    end: new Date(start + HOLD_MS),
    summary: `${context.settings.CHAIN_NAME} ${reservation.store.name}`,
    location: reservation.store.address,
    description: describe(context, reservation, language),
    status: reservation.state === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
  return ical({ events: [event] }).toString();
}
