import {format} from 'date-fns/format';
import {getHours} from 'date-fns/getHours';
import {t} from 'i18next';
import type {CompleteAnalysis} from '../../models/analysis';
import type {EntryFields} from '../../models/logEntry';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Ready to save as they are. */
export function newEntryFields({photoUris}: CompleteAnalysis): EntryFields {
  const now = new Date();
  return {
    title: t(`entryForm.defaultTitle.${partOfDay(getHours(now))}`, {
      weekday: format(now, 'EEEE'),
    }),
    notes: '',
    rating: null,
    outcome: null,
    photoUris,
    lat: null,
    lng: null,
    placeLabel: null,
  };
}
