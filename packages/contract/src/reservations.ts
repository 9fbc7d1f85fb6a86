import { MAX_ONLINE_PARTY } from '@loyalty/rules/reservations/limits';
import { plainPhone } from '@loyalty/rules/reservations/wording';
import { z } from 'zod';
import { defineCall } from './call';
import { date, email, idParams, instant, line, mailLanguage, pageOf, paragraphs, timestamp } from './fields';

export const openingDate = z.string().meta({ format: 'date' }).describe('The day that the hours open on');

export const reservationState = z.enum(['booked', 'arrived', 'noShow', 'cancelled']);
export type ReservationState = z.output<typeof reservationState>;

const bookingBranch = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
});
export type BookingBranch = z.output<typeof bookingBranch>;

export const reservationFacts = z.object({
  id: z.string(),
  number: z.string().describe('Six digits to quote to the branch'),
  storeId: z.string(),
  date: openingDate,
  startsAt: timestamp,
  party: z.number(),
  state: reservationState,
  name: z.string().nullable().describe('Null once erased, as is the phone number'),
  phone: z.string().nullable(),
  request: z.string().nullable(),
});

export type ReservationFacts = z.output<typeof reservationFacts>;

export const reservation = reservationFacts.extend({ store: bookingBranch, cancellable: z.boolean() });
export type Reservation = z.output<typeof reservation>;

const bookingDay = z.object({
  date: openingDate,
  isHoliday: z.boolean(),
  state: z
    .enum(['open', 'closed', 'unavailable'])
    .describe('`unavailable`: open, but not to be booked online'),
});
export type BookingDay = z.output<typeof bookingDay>;

export const getBookingPage = defineCall({
  method: 'GET',
  path: '/booking/:code',
  access: 'public',
  summary: 'A branch, by its code, with the days that can be booked; none when it takes no bookings here',
  params: z.object({ code: line(100) }),
  reply: z.object({ store: bookingBranch, days: z.array(bookingDay) }),
  refusals: ['NOT_FOUND'],
});

const party = z.int().min(1).max(MAX_ONLINE_PARTY);

export const listSlots = defineCall({
  method: 'GET',
  path: '/stores/:id/slots',
  access: 'public',
  summary: 'The times at which a party can be booked; `date` is the day that the hours open on',
  params: idParams,
  query: z.object({ date, party: z.coerce.number().pipe(party) }),
  reply: pageOf(z.object({ startsAt: timestamp })).extend({
    full: z.array(timestamp).describe('The times with too few seats left'),
  }),
  refusals: ['NOT_FOUND'],
});

export const bookingRequest = z.object({
  startsAt: instant,
  party,
  name: line(60).min(1),
  phone: z
    .string()
    .max(40)
    .overwrite(plainPhone)
    .regex(/^(0\d{9,10}|\+[1-9]\d{7,14})$/, 'Give the area code, or + and the country code from abroad'),
  email: email.nullish(),
  request: paragraphs(300).nullish(),
  language: mailLanguage,
});
export type BookingRequest = z.output<typeof bookingRequest>;

export const createReservation = defineCall({
  method: 'POST',
  path: '/stores/:id/reservations',
  access: 'public',
  summary: 'Books a table. The same key with the same body gets the same booking again',
  params: idParams,
  body: bookingRequest,
  reply: z.object({
    reservation,
    manageUrl: z.string().describe('The page that shows and cancels it'),
    manageToken: z.string(),
  }),
  refusals: ['SLOT_UNAVAILABLE', 'ALREADY_BOOKED', 'TOO_MANY_BOOKED', 'NOT_FOUND'],
  keyed: true,
});

const tokenParams = z.object({ token: line(100) });

export const getReservation = defineCall({
  method: 'GET',
  path: '/reservations/:token',
  access: 'public',
  summary: 'A booking, by the token of its link',
  params: tokenParams,
  reply: reservation,
  refusals: ['NOT_FOUND'],
});

export const cancelReservation = defineCall({
  method: 'POST',
  path: '/reservations/:token/cancel',
  access: 'public',
  summary: 'Cancels a booking before its time; harmless to repeat',
  params: tokenParams,
  reply: reservation,
  refusals: ['RESERVATION_SETTLED', 'NOT_FOUND'],
});

export const getReservationCalendar = defineCall({
  method: 'GET',
  path: '/reservations/:token/calendar.ics',
  access: 'public',
  summary: 'A booking as a calendar file',
  params: tokenParams,
  query: bookingRequest.pick({ language: true }),
  download: 'text/calendar',
  refusals: ['NOT_FOUND'],
});
