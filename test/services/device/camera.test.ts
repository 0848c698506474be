import {VisionCamera} from 'react-native-vision-camera';
import {createCamera} from '../../../services/device/camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

async function refusedCamera() {
  const camera = createCamera();
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  await camera.requestPermission();
  return camera;
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'not_asked'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the phone’s “%s” reads as %s', (status, permission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(createCamera().permission()).toBe(permission);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a request answered with %s is %s', async (answer, permission) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(answer);
  expect(await createCamera().requestPermission()).toBe(permission);
});

test('one refusal counts as denied, though Android would ask again', async () => {
  const camera = await refusedCamera();
  VisionCamera.cameraPermissionStatus = 'not-determined';
  expect(camera.permission()).toBe('denied');
});

test('allowing the camera in system settings undoes a refusal', async () => {
  const camera = await refusedCamera();
  VisionCamera.cameraPermissionStatus = 'authorized';
  expect(camera.permission()).toBe('granted');
});
