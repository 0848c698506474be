import type {Services} from '../../../services';
import {toRows} from '../../samples/toRows';
import {sampleSeason} from '../../samples';
import {sceneIds, sceneUrl, type SceneId} from '../../scenes/catalog';

/** Runs before the app opens, which then sweeps up the photos that no fire uses. */
export async function storeSampleSeason({
  photoFiles,
  regionUnits,
  storage,
}: Services): Promise<void> {
  const photoNames = new Map<SceneId, string>();
  for (const scene of sceneIds) {
    photoNames.set(scene, await photoFiles.add(sceneUrl(scene)));
  }
  const fires = sampleSeason({
    name: 'sample',
    today: new Date(),
    units: regionUnits,
    photoName: scene => photoNames.get(scene)!,
  });
  await storage.setMany(toRows(fires));
}
