import {act, screen} from '@testing-library/react-native';
import {diagnose} from '../../support/analyze';
import {press, renderApp} from '../../support/renderApp';

async function openCapture(picks = ['a.jpg']) {
  const services = await renderApp();
  services.photoLibrary.picks = picks;
  await press('Analyze setup');
  return services;
}

test('Analyze needs a photo', async () => {
  await openCapture();
  expect(screen.getByRole('button', {name: 'Analyze'})).toBeDisabled();
});

test('the library is asked only for as many photos as still fit', async () => {
  const {photoFiles} = await openCapture(['a.jpg', 'b.jpg', 'c.jpg']);
  await press('Take photo');
  await press('Add photo from library');
  expect(photoFiles.files.size).toBe(3);
});

test('no photo can be added after the third', async () => {
  await openCapture(['a.jpg', 'b.jpg', 'c.jpg']);
  await press('Add photo from library');
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  expect(
    screen.getByRole('button', {name: 'Add photo from library'}),
  ).toBeDisabled();
});

test('a removed photo is not sent', async () => {
  const {analysisClient, photoFiles} = await openCapture(['a.jpg', 'b.jpg']);
  await press('Add photo from library');
  await press('Remove photo 1');
  await press('Analyze');
  expect(analysisClient.requests[0].photoUris).toEqual([
    photoFiles.uriOf('photo-2.jpg'),
  ]);
});

test('an unreadable photo is reported and does not cost the others', async () => {
  const {photoFiles} = await openCapture(['broken.jpg', 'b.jpg']);
  photoFiles.unreadable.add('broken.jpg');
  await press('Add photo from library');
  expect(screen.getByText(/could not be read as a photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 3 photos')).toBeOnTheScreen();
});

test('a library that fails says so', async () => {
  const {photoLibrary} = await openCapture();
  photoLibrary.pick = () => Promise.reject(new Error('others'));
  await press('Add photo from library');
  expect(
    screen.getByText(/could not be opened from your library/),
  ).toBeOnTheScreen();
});

test('a full disk is named when a photo cannot be kept', async () => {
  const {disk} = await openCapture();
  disk.full = true;
  await press('Take photo');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('Analyze has no image work left to do', async () => {
  const {photoFiles} = await openCapture();
  await press('Take photo');
  const add = jest.spyOn(photoFiles, 'add');
  await press('Analyze');
  expect(add).not.toHaveBeenCalled();
});

test('picked symptoms and fuels reach the service', async () => {
  const {analysisClient} = await renderApp();
  await diagnose('Weak draw', 'Coal');
  expect(analysisClient.requests[0].request).toMatchObject({
    symptoms: ['weak_draw'],
    userFuels: ['coal'],
  });
});

test('a second tap unticks a fuel', async () => {
  await openCapture();
  await press('Logs', 'checkbox');
  await press('Logs', 'checkbox');
  expect(screen.getByRole('checkbox', {name: 'Logs'})).not.toBeChecked();
});

test('setup mode asks for no symptoms', async () => {
  await openCapture();
  expect(screen.queryByText('What is wrong?')).toBeNull();
});

test('Analyze comes back with the connection', async () => {
  const {online} = await openCapture();
  act(() => online.set(false));
  await press('Take photo');
  act(() => online.set(true));
  expect(screen.getByRole('button', {name: 'Analyze'})).toBeEnabled();
});

test('the consent line leads to the privacy statement', async () => {
  await openCapture();
  await press(/sends your photos to an AI service/, 'link');
  expect(screen.getByText(/not stored remotely/)).toBeOnTheScreen();
});
