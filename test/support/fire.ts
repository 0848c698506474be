import {sampleFires} from '../../dev/samples';
import type {CompleteAnalysis} from '../../models/analysis';
import type {LogEntry, LoggedFire} from '../../models/logEntry';

const [topDownStove] = sampleFires(1);

/** A wood stove built top-down, with nothing filled in but its title. */
export function fire(
  title: string,
  entry: Partial<LogEntry> = {},
  analysis: Partial<CompleteAnalysis> = {},
): LoggedFire {
  const photoUris = [`${title}.jpg`];
  const analysisId = `${title} analysis`;
  return {
    analysis: {
      ...topDownStove.analysis,
      id: analysisId,
      photoUris,
      ...analysis,
    },
    entry: {
      ...topDownStove.entry,
      id: title,
      analysisId,
      title,
      photoUris,
      notes: '',
      rating: null,
      outcome: null,
      placeLabel: null,
      lat: null,
      lng: null,
      ...entry,
    },
  };
}
