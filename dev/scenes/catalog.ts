export const sceneLabels = {
  'cold-stove': 'Cold stove',
  'lit-stove': 'Lit stove',
  fireplace: 'Fireplace',
  insert: 'Insert',
  'pellet-stove': 'Pellet stove',
  'fire-pit': 'Fire pit',
  campsite: 'Campsite',
  'smoky-fireplace': 'Smoky fire',
  'gas-fire': 'Gas fire',
  armchair: 'No hearth',
};
export type SceneId = keyof typeof sceneLabels;

export const sceneIds = Object.keys(sceneLabels) as SceneId[];

/** Where the preview serves a scene's photo. */
export function sceneUrl(id: SceneId): string {
  return `/photos/${id}.jpg`;
}
