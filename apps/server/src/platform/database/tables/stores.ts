import type { HoursRange, RegularHours } from '@loyalty/rules/hours/schedule';
import type { JSONColumnType } from 'kysely';

export interface StoreTables {
  stores: {
    id: string;
    code: string;
    name: string;
    kana: string | null;
    prefecture: string;
    address: string;
    lat: number;
    lng: number;
    phone: string | null;
    hoursText: string | null;
    closedText: string | null;
    notice: string | null;
    regularHours: JSONColumnType<RegularHours>;
    note: string | null;
    reservationUrl: string | null;
    bookingSeats: number | null;
    pinHash: string | null;
    closedDownAt: string | null;
  };
  specialHours: { storeId: string; date: string; hours: JSONColumnType<HoursRange[]> };
  favorites: { ownerId: string; storeId: string; addedAt: string };
}
