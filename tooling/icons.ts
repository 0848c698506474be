import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {lightPalette} from '../stylesheets/palettes';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Ingle/Images.xcassets';
const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The mark in the middle of a square. Lengths are in points. */
interface Picture {
  side: number;
  mark: number;
  ground: 'none' | 'disc' | 'square';
}

const iosIcon: Picture = {side: 1024, mark: 680, ground: 'square'};
const iosDarkIcon: Picture = {...iosIcon, ground: 'none'};
const iosLaunchMark: Picture = {side: 120, mark: 120, ground: 'none'};
const legacyIcon: Picture = {side: 48, mark: 32, ground: 'disc'};
// Android may crop these two to circles of 66 and 192 points.
const adaptiveIcon: Picture = {side: 108, mark: 48, ground: 'none'};
const androidLaunchMark: Picture = {...iosLaunchMark, side: 288};

function groundOf({side, ground}: Picture, scale: number): Sharp {
  const shapes = {
    none: '',
    disc: '<circle cx="50%" cy="50%" r="48%"/>',
    square: '<rect width="100%" height="100%"/>',
  };
  const pixels = side * scale;
  return sharp(
    Buffer.from(
      `<svg width="${pixels}" height="${pixels}" fill="${lightPalette.bar}">${shapes[ground]}</svg>`,
    ),
  );
}

async function draw(path: string, picture: Picture, scale = 1): Promise<void> {
  const mark = await sharp('assets/brand/mark.svg')
    .resize(picture.mark * scale)
    .toBuffer();
  const image = groundOf(picture, scale).composite([{input: mark}]);
  if (picture.ground === 'square') {
    // The App Store refuses an icon that has an alpha channel.
    image.removeAlpha();
  }
  mkdirSync(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(path);
}

async function drawAll(): Promise<void> {
  await draw(`${IOS}/AppIcon.appiconset/icon.png`, iosIcon);
  await draw(`${IOS}/AppIcon.appiconset/icon-dark.png`, iosDarkIcon);
  await draw(`${IOS}/LaunchMark.imageset/mark@2x.png`, iosLaunchMark, 2);
  await draw(`${IOS}/LaunchMark.imageset/mark@3x.png`, iosLaunchMark, 3);
  for (const [density, scale] of Object.entries(densities)) {
    const icons = `${ANDROID}/mipmap-${density}`;
    const drawables = `${ANDROID}/drawable-${density}`;
    await draw(`${icons}/ic_launcher.png`, legacyIcon, scale);
    await draw(`${icons}/ic_launcher_foreground.png`, adaptiveIcon, scale);
    await draw(`${drawables}/launch_mark.png`, androidLaunchMark, scale);
  }
}

drawAll();
