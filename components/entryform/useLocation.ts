import {useState} from 'react';
import {roundCoordinate} from '../../models/entryRules';
import type {LocationReading} from '../../services/locator';
import {useServices} from '../generic/services';

interface Position {
  lat: number;
  lng: number;
}

export interface FormLocation {
  isReading: boolean;
  /** How the last read went. Undefined before the first. */
  outcome: LocationReading['outcome'] | undefined;
  read: () => Promise<Position | undefined>;
}

export function useLocation(
  onFound: (position: Position) => void,
): FormLocation {
  const {locator} = useServices();
  const [isReading, setIsReading] = useState(false);
  const [outcome, setOutcome] = useState<LocationReading['outcome']>();

  async function read(): Promise<Position | undefined> {
    setIsReading(true);
    const reading = await locator.read();
    setIsReading(false);
    setOutcome(reading.outcome);
    if (reading.outcome !== 'found') {
      return undefined;
    }
    const position = {
      lat: roundCoordinate(reading.lat),
      lng: roundCoordinate(reading.lng),
    };
    onFound(position);
    return position;
  }

  return {isReading, outcome, read};
}
