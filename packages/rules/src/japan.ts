type Box = readonly [south: number, north: number, west: number, east: number];

// Coarse on purpose: it catches a slipped digit, not a pin that is a few streets off.
const JAPAN: readonly Box[] = [
  [41.3, 45.6, 139.3, 149], // Hokkaido
  [32, 41.6, 131, 142.2], // Honshu and Shikoku
  [30, 34.75, 128.3, 132.2], // Kyushu and Tsushima
  [24, 30, 122.9, 131.4], // Amami and Okinawa
  [24, 33, 139, 142.4], // Izu and Ogasawara
];

export const isInJapan = (lat: number, lng: number): boolean =>
  JAPAN.some(([south, north, west, east]) => lat >= south && lat <= north && lng >= west && lng <= east);
