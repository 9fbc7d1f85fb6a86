import { createReservation } from '@loyalty/contract/reservations';
import { afterAll, expect, test } from 'vitest';
import { startMailbox } from '../../../test/mailbox';
import { diner } from '../../../test/reservations';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const server = await useServer({
  env: { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://app.example.jp', RATE_LIMIT_SCALE: '1' },
});
const { id, code } = await addTestStore(server, { bookingSeats: 100 });

const book = (body: object, key?: string) => server.ok(createReservation, { params: { id }, body, key });
const at19 = (fields: object) => diner('2027-01-08T19:00', fields);

test('the mail has the link at PUBLIC_URL and the calendar file, and nothing that the diner typed', async () => {
  const email = 'diner@example.com';
  const { reservation, manageUrl, manageToken } = await book(
    at19({ email, name: 'TYPED-NAME', request: 'TYPED-REQUEST', language: 'en' }),
  );
  expect(manageUrl).toBe(`https://app.example.jp/book/${code}/${manageToken}`);

  const { text, raw } = await mailbox.next(email);
  expect(text).toContain(`Booking number: ${reservation.number}`);
  expect(text).toContain('Fri, Jan 8 at 19:00');
  expect(text).toContain(`${manageUrl}?lang=en`);
  const attached = Buffer.from(
    raw.split('filename=booking.ics\r\n\r\n')[1].split('\r\n--')[0],
    'base64',
  ).toString();
  expect(attached).toContain('DTSTART:20270108T100000Z');
  expect(raw + text + attached).not.toContain('TYPED');
  expect(JSON.stringify(await server.sql('select * from reservations'))).not.toContain(email);
});

test('a resend mails once, an inbox gets five an hour, and a booking stands when its mail does not go', async () => {
  const email = 'busy@example.com';
  const first = at19({ email });
  await book(first, 'key');
  await book(first, 'key');
  for (let more = 0; more < 6; more++) await book(at19({ email }));
  expect((await book(at19({ email: 'bounce@example.com' }))).reservation.state).toBe('booked');

  const texts = new Set<string>();
  for (let mail = 0; mail < 5; mail++) texts.add((await mailbox.next(email)).text);
  expect(texts.size).toBe(5);
  await book(at19({ email: 'last@example.com' }));
  expect((await mailbox.next('last@example.com')).text).toContain('ご予約を承りました');
  expect(mailbox.unread).toEqual([]);
});
