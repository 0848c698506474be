import type {Units} from './enums';
import type {Guide, GuideId} from './guide';
import {searchWords} from './searchText';
import {inUnits} from './units';

interface Sentence {
  text: string;
  terms: string[];
}

interface IndexedGuide {
  id: GuideId;
  titleTerms: string[];
  sentences: Sentence[];
}

interface PassageWord {
  text: string;
  isMatch: boolean;
}

export interface GuideMatch {
  id: GuideId;
  /** Where the body matches. A title match needs none. */
  passage?: PassageWord[];
}

/** A markdown body's words as the reader sees them, one line a block. */
export function textAsRead(body: string, units: Units): string {
  return inUnits(body, units)
    .replace(/!\[.*?\]\(.*?\)/g, '')
    .replace(/\[(.*?)\]\(.*?\)/g, '$1')
    .replace(/^(#+|>|-|\d+\.) /gm, '')
    .replace(/\*\*/g, '');
}

/** Done once for each units setting, so that a keystroke only compares words. */
export function indexGuides(
  guides: Pick<Guide, 'id' | 'title' | 'body'>[],
  units: Units,
): IndexedGuide[] {
  return guides.map(({id, title, body}) => ({
    id,
    titleTerms: termsOf(title),
    sentences: textAsRead(body, units)
      .replace(/([.?]) /g, '$1\n')
      .split(/\n+/)
      .map(text => ({text, terms: termsOf(text)})),
  }));
}

/**
 * The guides that hold every word of the query: title matches first, then the
 * rest by how often they mention it.
 */
export function searchGuides(
  index: IndexedGuide[],
  query: string,
): GuideMatch[] {
  const wanted = termsOf(query);
  const holdsAll = (terms: string[]): boolean =>
    countFound(wanted, terms) === wanted.length;

  const byTitle = index.filter(guide => holdsAll(guide.titleTerms));
  const byBody = index
    .filter(guide => !byTitle.includes(guide))
    .map(guide => ({...guide, mentions: mentionsOf(wanted, guide.sentences)}))
    .filter(({titleTerms, mentions}) =>
      holdsAll([...titleTerms, ...mentions.flatMap(({terms}) => terms)]),
    )
    .sort((a, b) => b.mentions.length - a.mentions.length);

  return [
    ...byTitle.map(({id}) => ({id})),
    ...byBody.map(({id, mentions}) => ({
      id,
      passage: passageOf(wanted, mentions),
    })),
  ];
}

function termsOf(text: string): string[] {
  return searchWords(text.replace(/[-–.,:;?!()"“”]/g, ' '));
}

/** A word matches from its start, so that "tar" does not find "starter". */
function countFound(wanted: string[], terms: string[]): number {
  return wanted.filter(word => terms.some(term => term.startsWith(word)))
    .length;
}

function mentionsOf(wanted: string[], sentences: Sentence[]): Sentence[] {
  return sentences.filter(({terms}) => countFound(wanted, terms) > 0);
}

/**
 * The sentence that holds most of the query. It is shown whole, since a cut
 * could drop its "Never".
 */
function passageOf(wanted: string[], mentions: Sentence[]): PassageWord[] {
  const fullest = mentions.reduce((best, next) =>
    countFound(wanted, next.terms) > countFound(wanted, best.terms)
      ? next
      : best,
  );
  return fullest.text
    .split(' ')
    .map(text => ({text, isMatch: countFound(wanted, termsOf(text)) > 0}));
}
