import type {Analysis} from '../../models/analysis';
import type {LogEntry} from '../../models/logEntry';
import type {Settings} from '../../models/settings';

/** Every row carries it. docs/storage.md says how to raise it. */
export const FORMAT_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const ANALYSIS_SUFFIX = ':analysis';
export const ENTRY_SUFFIX = ':entry';

export const analysisKey = (analysisId: string): string =>
  analysisId + ANALYSIS_SUFFIX;

/** Named after its analysis, so that the pair can be found even when the row is damaged. */
export const entryKey = (analysisId: string): string =>
  analysisId + ENTRY_SUFFIX;

export interface RecordLists {
  analyses: Analysis[];
  entries: LogEntry[];
  settings: Settings | null;
}

export type KeyedRecord = [key: string, record: Analysis | LogEntry | Settings];

export function withKeys({
  analyses = [],
  entries = [],
  settings,
}: Partial<RecordLists>): KeyedRecord[] {
  const keyed: KeyedRecord[] = settings ? [[SETTINGS_KEY, settings]] : [];
  for (const analysis of analyses) {
    keyed.push([analysisKey(analysis.id), analysis]);
  }
  for (const entry of entries) {
    keyed.push([entryKey(entry.analysisId), entry]);
  }
  return keyed;
}

export function serialize(records: KeyedRecord[]): Record<string, string> {
  return Object.fromEntries(
    records.map(([key, record]) => [
      key,
      JSON.stringify({version: FORMAT_VERSION, record}),
    ]),
  );
}

/** The rows that hold these records, ready for `RowStorage.setMany`. */
export function toRows(records: Partial<RecordLists>): Record<string, string> {
  return serialize(withKeys(records));
}
