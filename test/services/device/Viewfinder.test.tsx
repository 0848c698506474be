import {fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {Viewfinder} from '../../../services/device/Viewfinder';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const capturePhotoToFile = jest.fn(async () => ({filePath: '/tmp/shot.jpg'}));

async function openViewfinder({active = true} = {}) {
  const shutter = createRef();
  const onStatus = jest.fn();
  await renderAsync(
    <Viewfinder ref={shutter} active={active} onStatus={onStatus} />,
  );
  return {shutter: shutter.current, status: () => onStatus.mock.lastCall[0]};
}

beforeEach(() => {
  getDefaultCameraDevice.mockResolvedValue({hasFlash: true});
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
});

test('the camera is not ready before its session starts', async () => {
  const {status} = await openViewfinder();
  expect(status()).toEqual({state: 'starting'});
});

test('a started camera is ready and says whether it has a flash', async () => {
  const {status} = await openViewfinder();
  fireEvent(screen.root, 'started');
  expect(status()).toEqual({state: 'ready', hasFlash: true});
});

test('a stopped camera is no longer ready', async () => {
  const {status} = await openViewfinder();
  fireEvent(screen.root, 'started');
  fireEvent(screen.root, 'stopped');
  expect(status()).toEqual({state: 'starting'});
});

test('a phone without a back camera reports it unavailable', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);
  const {status} = await openViewfinder();
  expect(status()).toEqual({state: 'unavailable'});
});

test('a failed search for cameras reports it unavailable', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('No camera service'));
  const {status} = await openViewfinder();
  expect(status()).toEqual({state: 'unavailable'});
});

test('a camera that fails and then stops stays unavailable', async () => {
  const {status} = await openViewfinder();
  fireEvent(screen.root, 'error', new Error('Camera disabled'));
  fireEvent(screen.root, 'stopped');
  expect(status()).toEqual({state: 'unavailable'});
});

test('a camera that starts after a failure is ready again', async () => {
  const {status} = await openViewfinder();
  fireEvent(screen.root, 'error', new Error('Camera in use'));
  fireEvent(screen.root, 'started');
  expect(status().state).toBe('ready');
});

test('a camera that another app takes is unavailable', async () => {
  const {status} = await openViewfinder();
  fireEvent(screen.root, 'interruptionStarted', 'unknown');
  expect(status()).toEqual({state: 'unavailable'});
});

test('a camera that is handed back is ready again', async () => {
  const {status} = await openViewfinder();
  fireEvent(screen.root, 'started');
  fireEvent(screen.root, 'interruptionStarted', 'unknown');
  fireEvent(screen.root, 'interruptionEnded');
  expect(status().state).toBe('ready');
});

test('an inactive viewfinder switches the camera off', async () => {
  await openViewfinder({active: false});
  expect(screen.root).toHaveProp('isActive', false);
});

test('a photo comes back as a file URI', async () => {
  const {shutter} = await openViewfinder();
  expect(await shutter.takePhoto(false)).toBe('file:///tmp/shot.jpg');
});

test.each([
  {wanted: true, hasFlash: true, flashMode: 'on'},
  {wanted: false, hasFlash: true, flashMode: 'off'},
  {wanted: true, hasFlash: false, flashMode: 'off'},
])(
  'the flash is $flashMode when wanted is $wanted and hasFlash is $hasFlash',
  async ({wanted, hasFlash, flashMode}) => {
    getDefaultCameraDevice.mockResolvedValue({hasFlash});
    const {shutter} = await openViewfinder();
    await shutter.takePhoto(wanted);
    expect(capturePhotoToFile).toHaveBeenLastCalledWith({flashMode}, {});
  },
);
