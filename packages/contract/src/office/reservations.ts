import { STRANDED_REASONS } from '@loyalty/rules/reservations/stranded';
import { z } from 'zod';
import { defineCall } from '../call';
import { date, done, id, idParams, timestamp } from '../fields';
import { bookingRequest, openingDate, reservationFacts, reservationState } from '../reservations';
import { hoursRange } from '../stores';

const MAX_PHONE_PARTY = 999;

const sheetLine = reservationFacts.extend({
  channel: z.enum(['online', 'phone']),
  stranded: z.enum(STRANDED_REASONS).nullable().describe("Why the branch's present terms no longer fit it"),
});
export type SheetLine = z.output<typeof sheetLine>;

export const daySheet = z.object({
  storeId: z.string(),
  storeName: z.string(),
  seats: z.number().nullable().describe('Null when the branch takes no bookings here'),
  date: openingDate,
  today: openingDate,
  hours: z.array(hoursRange).nullable().describe('Empty on a day off; null when the branch lists no hours'),
  stopped: z.boolean().describe('Whether online booking is stopped for the day'),
  items: z.array(sheetLine),
  slots: z.array(z.object({ startsAt: timestamp, freeSeats: z.number() })).describe('For a phone booking'),
});
export type DaySheet = z.output<typeof daySheet>;

export const getDaySheet = defineCall({
  method: 'GET',
  path: '/office/stores/:id/day-sheet',
  access: 'staff',
  summary: "A branch's bookings for a day, by default the one it is working on",
  params: idParams,
  query: z.object({ date: date.optional() }),
  reply: daySheet,
  refusals: ['NOT_FOUND'],
});

export const addPhoneBooking = defineCall({
  method: 'POST',
  path: '/office/stores/:id/reservations',
  access: 'staff',
  summary: 'Books a table for a diner who called, even on a day when online booking is stopped',
  params: idParams,
  body: bookingRequest
    .pick({ startsAt: true, name: true, phone: true, request: true })
    .extend({ party: z.int().min(1).max(MAX_PHONE_PARTY) }),
  reply: reservationFacts,
  refusals: ['SLOT_UNAVAILABLE', 'ALREADY_BOOKED', 'NOT_FOUND'],
  keyed: true,
});

export const markReservation = defineCall({
  method: 'PUT',
  path: '/office/reservations/:id/state',
  access: 'staff',
  summary: 'Marks a booking. Cancelling is final, and undoing a no-show needs its seats to be still free',
  params: idParams,
  body: z.object({ state: reservationState }),
  reply: reservationFacts,
  refusals: ['RESERVATION_SETTLED', 'SLOT_UNAVAILABLE', 'NOT_FOUND'],
});

export const setBookingStop = defineCall({
  method: 'PUT',
  path: '/office/stores/:id/booking-stops/:date',
  access: 'staff',
  summary: 'Stops or resumes online booking for a day. Bookings already made stand',
  params: z.object({ id, date }),
  body: z.object({ stopped: z.boolean() }),
  reply: done,
  refusals: ['NOT_FOUND'],
});

const strandedLine = sheetLine.extend({ storeName: z.string(), stranded: z.enum(STRANDED_REASONS) });
export type StrandedLine = z.output<typeof strandedLine>;

export const listStranded = defineCall({
  method: 'GET',
  path: '/office/reservations/stranded',
  access: 'staff',
  summary: 'Coming bookings that the present hours, seats or closing-down no longer fit: the soonest 200',
  query: z.object({ storeId: id.optional() }),
  reply: z.object({ items: z.array(strandedLine), total: z.number() }),
});
