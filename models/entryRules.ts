import {countGraphemes} from 'unicode-segmenter/grapheme';
import type {EntryFields} from './logEntry';

export const textLimits = {title: 80, placeLabel: 60, notes: 4000};
export type EntryText = keyof typeof textLimits;

const COORDINATE_DECIMALS = 4;

/** The fields as they are stored, without stray spaces. */
export function tidyFields(fields: EntryFields): EntryFields {
  return {
    ...fields,
    title: fields.title.trim(),
    notes: fields.notes.trim(),
    placeLabel: fields.placeLabel?.trim() || null,
  };
}

/**
 * How many characters too long a text is, counting an emoji as one. Long text
 * is refused and never cut, since a cut could lose a paste or split an emoji.
 */
export function excessLength(fields: EntryFields, name: EntryText): number {
  const length = countGraphemes(tidyFields(fields)[name] ?? '');
  return Math.max(0, length - textLimits[name]);
}

export function lacksTitle(fields: EntryFields): boolean {
  return tidyFields(fields).title === '';
}

/** The first text, in the form's order, that keeps the entry from being saved. */
export function firstInvalidText(fields: EntryFields): EntryText | undefined {
  if (lacksTitle(fields)) {
    return 'title';
  }
  const texts: EntryText[] = ['title', 'placeLabel', 'notes'];
  return texts.find(name => excessLength(fields, name) > 0);
}

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** Such as "44.2795, -73.9799", which a maps app accepts as it is. */
export function coordinatesOf({lat, lng}: EntryFields): string | null {
  if (lat === null || lng === null) {
    return null;
  }
  return [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
    .join(', ');
}
