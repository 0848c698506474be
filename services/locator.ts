export type LocationReading =
  | {outcome: 'found'; lat: number; lng: number}
  | {outcome: 'denied'}
  | {outcome: 'unavailable'};

export interface Locator {
  /** Asks for permission if need be, then reads the position once. It never rejects or hangs. */
  read: () => Promise<LocationReading>;
}
