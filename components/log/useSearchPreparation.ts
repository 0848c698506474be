import {useEffect} from 'react';
import type {LoggedFire} from '../../models/logEntry';
import {prepareForSearch} from '../../models/logQuery';

const FIRES_AT_A_TIME = 100;

/** Works through a long log between frames, so that the first letter typed does not have to. */
export function useSearchPreparation(fires: LoggedFire[]): void {
  useEffect(() => {
    const waiting = [...fires];
    const timer = setInterval(() => {
      prepareForSearch(waiting.splice(0, FIRES_AT_A_TIME));
      if (waiting.length === 0) {
        clearInterval(timer);
      }
    }, 0);
    return (): void => clearInterval(timer);
  }, [fires]);
}
