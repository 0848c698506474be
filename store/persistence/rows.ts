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

export type StoredRecord = Analysis | LogEntry | Settings;

export function keyOf(record: StoredRecord): string {
  if ('analysisId' in record) {
    return entryKey(record.analysisId);
  }
  return 'status' in record ? analysisKey(record.id) : SETTINGS_KEY;
}

export function serialize(records: StoredRecord[]): Record<string, string> {
  return Object.fromEntries(
    records.map(record => [
      keyOf(record),
      JSON.stringify({version: FORMAT_VERSION, record}),
    ]),
  );
}
