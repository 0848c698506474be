import type {LoggedFire} from '../../models/logEntry';
import {serialize} from '../../store/persistence/rows';

/** The rows that hold a log, ready for `RowStorage.setMany`. */
export function toRows(fires: LoggedFire[]): Record<string, string> {
  return serialize(fires.flatMap(({analysis, entry}) => [analysis, entry]));
}
