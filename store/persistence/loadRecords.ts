import {freeze} from '@reduxjs/toolkit';
import {z} from 'zod';
import {analysisSchema, type Analysis} from '../../models/analysis';
import {logEntrySchema, type LogEntry} from '../../models/logEntry';
import {settingsSchema, type Settings} from '../../models/settings';
import type {RowStorage} from '../../services/rowStorage';
import type {Records} from '../slices/records';
import {inBatches} from './batches';
import {
  ANALYSIS_SUFFIX,
  analysisKey,
  ENTRY_SUFFIX,
  entryKey,
  FORMAT_VERSION,
  SETTINGS_KEY,
} from './rows';

// Compiled, because they run for every row of the log at launch.
const storedRow = z.compile(
  z.object({version: z.int().positive(), record: z.unknown().optional()}),
);
const storedAnalysis = z.compile(analysisSchema);
const storedEntry = z.compile(logEntrySchema);

class NewerFormatError extends Error {
  constructor(version: number) {
    super(`The records are in format ${version}, from a newer release`);
  }
}

interface ReadRows {
  analyses: Analysis[];
  entries: LogEntry[];
  settings: Settings | null;
  unreadableKeys: string[];
}

function readRow(key: string, text: string, into: ReadRows): void {
  const {version, record} = storedRow.parse(JSON.parse(text));
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(version);
  }
  if (key.endsWith(ANALYSIS_SUFFIX)) {
    into.analyses.push(storedAnalysis.parse(record));
  } else if (key.endsWith(ENTRY_SUFFIX)) {
    into.entries.push(storedEntry.parse(record));
  } else if (key === SETTINGS_KEY) {
    into.settings = settingsSchema.parse(record);
  }
}

async function readRows(storage: RowStorage): Promise<ReadRows> {
  const read: ReadRows = {
    analyses: [],
    entries: [],
    settings: null,
    unreadableKeys: [],
  };
  for (const keys of inBatches(await storage.getAllKeys())) {
    const rows = await storage.getMany(keys);
    for (const key of keys) {
      try {
        readRow(key, rows[key] ?? '', read);
      } catch (error) {
        if (error instanceof NewerFormatError) {
          throw error;
        }
        read.unreadableKeys.push(key);
      }
    }
  }
  return read;
}

/**
 * Reads and validates every row. An entry and its analysis load together or
 * not at all: an analysis alone would pass for an unsaved result, and the next
 * result would delete it. Rejects if storage fails or a newer release wrote it.
 */
export async function loadRecords(
  storage: RowStorage,
): Promise<{records: Records; unreadableCount: number}> {
  const {analyses, entries, settings, unreadableKeys} = await readRows(storage);
  const unreadable = new Set(unreadableKeys);
  const records: Records = {analyses: {}, entries: {}, settings};

  // Freezing each record now spares Immer a walk through them all at the first change.
  for (const analysis of analyses) {
    if (!unreadable.has(entryKey(analysis.id))) {
      records.analyses[analysis.id] = freeze(analysis);
    }
  }
  for (const entry of entries) {
    if (records.analyses[entry.analysisId]?.status === 'complete') {
      records.entries[entry.id] = freeze(entry);
    } else {
      unreadable.add(analysisKey(entry.analysisId));
    }
  }
  return {records, unreadableCount: unreadable.size};
}
