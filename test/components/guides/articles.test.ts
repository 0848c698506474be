import {articles, diagramAt, guideAt} from '../../../assets/guides';
import {drawings} from '../../../assets/guides/diagrams';
import {guideIds, type GuideId} from '../../../models/guide';
import {textAsRead} from '../../../models/guideSearch';
import {inUnits} from '../../../models/units';

const link = /(?<!!)\[.*?\]\((.*?)\)/g;
const image = /!\[.*?\]\((.*?)\)/g;
const imperialFigure = /[\d⅛] (in|ft|sq ft|mph)\b|°F|\b(inch|inches|feet)\b/;
const metricFigure = /\d (mm|cm|m|km)\b|°C|\b(centi)?meters\b/;

function pathsIn(body: string, pattern: RegExp) {
  return [...body.matchAll(pattern)].map(([, path]) => path ?? '');
}

/** Everything that a guide says, its diagram included. */
function wordsOf(id: GuideId) {
  const {description, callouts = [], captions = []} = drawings[id];
  const labels = [...callouts, ...captions].map(label => label.text);
  return [articles[id].body, description, ...labels].join('\n');
}

describe.each(guideIds)('the guide %s', id => {
  const {body, relatedIds} = articles[id];
  const otherGuides = guideIds.filter(other => other !== id);

  test('is filed under its own id', () => {
    expect(articles[id].id).toBe(id);
  });

  test('has 250 to 500 words', () => {
    const words = textAsRead(body, 'imperial').trim().split(/\s+/);
    expect(words.length).toBeGreaterThanOrEqual(250);
    expect(words.length).toBeLessThanOrEqual(500);
  });

  test('opens with its short answer, in bold', () => {
    expect(body).toMatch(/^\*\*.+?\.\*\*/);
  });

  test('shows its own diagram and no other image', () => {
    expect(pathsIn(body, image).map(diagramAt)).toEqual([id]);
  });

  test('links only to other guides', () => {
    const linked = pathsIn(body, link).map(guideAt);
    expect(otherGuides).toEqual(expect.arrayContaining(linked));
  });

  test('lists three other guides as related', () => {
    expect(
      otherGuides.filter(other => relatedIds.includes(other)),
    ).toHaveLength(3);
  });

  test('has no link or bold in a numbered step, which shows plain text', () => {
    expect(body).not.toMatch(/^\d+\. .*[[*]/m);
  });

  test('shows a metric reader no imperial figure', () => {
    expect(inUnits(wordsOf(id), 'metric')).not.toMatch(imperialFigure);
  });

  test('shows an imperial reader no metric figure', () => {
    expect(inUnits(wordsOf(id), 'imperial')).not.toMatch(metricFigure);
  });
});
