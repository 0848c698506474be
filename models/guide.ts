export const guideIds = [
  'know-your-setup',
  'damper-and-vents',
  'dry-wood',
  'storing-wood',
  'kindling',
  'cold-flue',
  'top-down',
  'log-cabin',
  'teepee',
  'lean-to',
  'clean-stove',
  'pellet-stove',
  'coal',
  'smoky-fireplace',
  'carbon-monoxide',
  'chimney-fires',
  'clearances',
  'outdoor-fires',
  'putting-out',
] as const;
export type GuideId = (typeof guideIds)[number];

export const guideSections = ['preparation', 'techniques', 'safety'] as const;
type GuideSection = (typeof guideSections)[number];

export interface Guide {
  id: GuideId;
  section: GuideSection;
  title: string;
  /** Markdown. */
  body: string;
  relatedIds: GuideId[];
}
