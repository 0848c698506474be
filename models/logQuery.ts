import type {Method, SetupType} from './enums';
import type {LogEntry, LoggedFire} from './logEntry';
import {foldForSearch, searchWords} from './searchText';

export const logOrders = ['newest', 'rating'] as const;

export interface LogQuery {
  search: string;
  setup: SetupType | null;
  method: Method | null;
  order: (typeof logOrders)[number];
}

export const wholeLog: LogQuery = {
  search: '',
  setup: null,
  method: null,
  order: 'newest',
};

// Folding is the slow part of a search, so each entry is folded once.
const foldedTexts = new WeakMap<LogEntry, string>();

function foldedTextOf(entry: LogEntry): string {
  let text = foldedTexts.get(entry);
  if (text === undefined) {
    const {title, notes, placeLabel} = entry;
    text = foldForSearch([title, notes, placeLabel].join('\n'));
    foldedTexts.set(entry, text);
  }
  return text;
}

export function prepareForSearch(fires: LoggedFire[]): void {
  fires.forEach(({entry}) => foldedTextOf(entry));
}

/** `fires` come newest first, and those with the same rating stay that way. */
export function queryLog(fires: LoggedFire[], query: LogQuery): LoggedFire[] {
  const {setup, method, order} = query;
  const words = searchWords(query.search);
  const matches = fires.filter(
    ({entry, analysis}) =>
      (setup === null || analysis.setupType === setup) &&
      (method === null || analysis.method === method) &&
      words.every(word => foldedTextOf(entry).includes(word)),
  );
  return order === 'rating' ? matches.sort(bestRatedFirst) : matches;
}

function bestRatedFirst(a: LoggedFire, b: LoggedFire): number {
  return (b.entry.rating ?? 0) - (a.entry.rating ?? 0);
}
