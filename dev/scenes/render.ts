import path from 'node:path';
import sharp from 'sharp';
import {sceneIds} from './catalog';
import {scenePhotoPath} from './photoPath';

/**
 * Run `npx tsx dev/scenes/render.ts` after changing a drawing. The photos are
 * committed because each drawing's filters take seconds to render.
 */
async function renderScenes(): Promise<void> {
  for (const id of sceneIds) {
    await sharp(path.join(__dirname, 'art', `${id}.svg`))
      .jpeg({quality: 84, mozjpeg: true})
      .toFile(scenePhotoPath(id));
  }
}

renderScenes();
