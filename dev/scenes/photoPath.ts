import path from 'node:path';
import type {SceneId} from './catalog';

export function scenePhotoPath(id: SceneId): string {
  return path.join(__dirname, 'photos', `${id}.jpg`);
}
