import {guideIds, type GuideId} from '../../models/guide';
import type {Article} from './article';
import {preparationArticles} from './preparation';
import {safetyArticles} from './safety';
import {techniqueArticles} from './techniques';

export const articles: Record<GuideId, Article> = {
  ...preparationArticles,
  ...techniqueArticles,
  ...safetyArticles,
};

/** The guide that a markdown link such as `coal.md` leads to. */
export function guideAt(path: string): GuideId | undefined {
  return guideIds.find(id => path === `${id}.md`);
}

/** The diagram that a markdown image such as `diagrams/coal.svg` shows. */
export function diagramAt(path: string): GuideId | undefined {
  return guideIds.find(id => path === `diagrams/${id}.svg`);
}
