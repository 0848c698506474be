import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import {knownSetups, methods, type KnownSetup, type Method} from './enums';
import type {LoggedFire} from './logEntry';
import {queryLog, wholeLog} from './logQuery';

/** Fewer starts than this could be luck. */
export const STARTS_TO_JUDGE = 3;
const MONTHS_SHOWN = 6;

export interface MethodRecord {
  method: Method;
  starts: number;
  firstTries: number;
  /** The best-rated fire that lit first try. */
  example: LoggedFire | undefined;
}

export interface MonthCount {
  month: Date;
  count: number;
}

/** The setups in the log, the most used first. */
export function setupsUsed(fires: LoggedFire[]): KnownSetup[] {
  return knownSetups
    .map(setup => ({setup, uses: queryLog(fires, {...wholeLog, setup}).length}))
    .filter(({uses}) => uses > 0)
    .sort((a, b) => b.uses - a.uses)
    .map(({setup}) => setup);
}

/** A diagnosis names a method for next time, not the one that the fire was built with. */
function isRecordedStart({entry, analysis}: LoggedFire): boolean {
  return analysis.mode === 'setup' && entry.outcome !== null;
}

function recordOf(method: Method, fires: LoggedFire[]): MethodRecord {
  const starts = queryLog(fires, {...wholeLog, method, order: 'rating'}).filter(
    isRecordedStart,
  );
  const lit = starts.filter(({entry}) => entry.outcome === 'lit_first_try');
  return {
    method,
    starts: starts.length,
    firstTries: lit.length,
    example: lit[0],
  };
}

export function firstTryRate({firstTries, starts}: MethodRecord): number {
  return firstTries / starts;
}

/** How often each method lit first try, the best first. */
export function methodRecords(fires: LoggedFire[]): MethodRecord[] {
  return methods
    .map(method => recordOf(method, fires))
    .filter(({starts}) => starts > 0)
    .sort((a, b) => firstTryRate(b) - firstTryRate(a) || b.starts - a.starts);
}

/** The best of the methods with enough starts, if it lit first try more often than not. */
export function bestStart(records: MethodRecord[]): MethodRecord | undefined {
  return records.find(
    record => record.starts >= STARTS_TO_JUDGE && firstTryRate(record) > 0.5,
  );
}

/** It ends with the newest fire's month, so that in summer it still shows the last season. */
export function firesByMonth(fires: LoggedFire[]): MonthCount[] {
  const [newest] = fires;
  if (!newest) {
    return [];
  }
  const lastMonth = startOfMonth(newest.entry.createdAt);
  return Array.from({length: MONTHS_SHOWN}, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - MONTHS_SHOWN);
    const from = month.toISOString();
    const until = addMonths(month, 1).toISOString();
    const inMonth = fires.filter(
      ({entry}) => entry.createdAt >= from && entry.createdAt < until,
    );
    return {month, count: inMonth.length};
  });
}
