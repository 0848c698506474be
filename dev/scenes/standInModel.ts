import sharp from 'sharp';
import type {AnalysisRequest} from '../../models/request';
import type {Observation} from '../../playbook';
import type {VisionModel} from '../../server/vision/visionModel';
import {sceneIds, type SceneId} from './catalog';
import {observeScene} from './observations';
import {scenePhotoPath} from './photoPath';

const THUMBNAIL_EDGE = 16;
/** In levels out of 255. Compressing a scene again moves it by about 1. */
const SAME_PICTURE_DIFFERENCE = 4;

function thumbnailOf(photo: Buffer | string): Promise<Buffer> {
  return sharp(photo)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, {fit: 'fill'})
    .raw()
    .toBuffer();
}

function meanDifference(first: Buffer, second: Buffer): number {
  const total = first.reduce(
    (sum, level, index) => sum + Math.abs(level - second.readUInt8(index)),
    0,
  );
  return total / first.length;
}

async function recognize(photo: Buffer): Promise<SceneId | undefined> {
  const thumbnail = await thumbnailOf(photo);
  for (const id of sceneIds) {
    const scene = await thumbnailOf(scenePhotoPath(id));
    if (meanDifference(thumbnail, scene) < SAME_PICTURE_DIFFERENCE) {
      return id;
    }
  }
  return undefined;
}

function cannedObservation({mode}: AnalysisRequest): Observation {
  return {
    subject: 'solid_fuel',
    setupType: 'freestanding_stove',
    setupConfidence: 0.5,
    fuels: [],
    fire: mode === 'diagnose' ? 'burning' : 'unlit',
    method: 'top_down',
    hazards: [],
    causes: [],
    summary: 'This is a canned answer. No AI has looked at your photo.',
  };
}

/** Knows the drawn scenes by sight, and says so plainly when a photo is not one of them. */
export const standInModel: VisionModel = {
  async observe(photos, request) {
    const scene = (await Promise.all(photos.map(recognize))).find(Boolean);
    return scene ? observeScene(scene, request) : cannedObservation(request);
  },
};
