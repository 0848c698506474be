export const MAX_PHOTOS = 3;
export const PHOTO_LONG_EDGE = 1280;
/** On the 0 to 100 scale that the image libraries use. */
export const PHOTO_QUALITY = 70;

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is kept and sent. A small photo is never enlarged. */
export function fitLongEdge({width, height}: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
