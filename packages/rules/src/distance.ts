import { formatNumber } from './format';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

export function distanceKm(from: Position, to: Position): number {
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  // Rounding can carry opposite ends of the earth just past 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}

/** 0.4 km, or 1,553.9 km. */
export function formatKm(km: number): string {
  const tenths = Math.round(km * 10);
  return `${formatNumber(Math.floor(tenths / 10))}.${tenths % 10} km`;
}

/** Nearest first. With no position, and between equals, the order stays as it is. */
export function nearestFirst<Place extends Position>(places: Place[], from: Position | null): Place[] {
  if (!from) return places;
  return places
    .map((place) => ({ place, km: distanceKm(from, place) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);
}
