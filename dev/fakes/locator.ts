import type {LocationReading, Locator} from '../../services/locator';

export interface FakeLocator extends Locator {
  /** What every read gives from now on. */
  reading: LocationReading;
  reads: number;
}

/** With more decimals than the log keeps, as a phone gives it. */
export const lakeside: LocationReading = {
  outcome: 'found',
  lat: 44.2794912,
  lng: -73.9798713,
};

export function createFakeLocator(): FakeLocator {
  const locator: FakeLocator = {
    reading: lakeside,
    reads: 0,
    async read() {
      locator.reads += 1;
      return locator.reading;
    },
  };
  return locator;
}
