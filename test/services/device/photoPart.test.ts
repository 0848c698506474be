import {photoPart} from '../../../services/device/photoPart';
import {files} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));

test('a photo is uploaded as a JPEG under a name that tells nothing', async () => {
  files.add('/photos/3f2a.jpg');
  expect(await photoPart('file:///photos/3f2a.jpg')).toEqual({
    uri: 'file:///photos/3f2a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('a missing photo is refused before anything is sent', async () => {
  await expect(photoPart('file:///photos/gone.jpg')).rejects.toThrow(
    'no photo',
  );
});
