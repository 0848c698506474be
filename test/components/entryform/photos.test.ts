import {screen} from '@testing-library/react-native';
import {copyOfDisk} from '../../store/phone';
import {fire} from '../../support/fire';
import {fillIn, openEntry} from '../../support/log';
import {press, restartApp} from '../../support/renderApp';

let services;
const files = () => [...services.photoFiles.files.keys()];

beforeEach(async () => {
  services = await openEntry(fire('Frost'));
  await press('Edit entry');
});

async function reopenFormAfterBeingClosed() {
  await restartApp(copyOfDisk(services));
  await press(/Frost/);
  await press('Edit entry');
}

test('a replaced photo gives way to the new one', async () => {
  await press('Replace photo 1');
  await press('Save');
  expect(files()).toEqual(['photo-1.jpg']);
});

test('an added photo joins the first', async () => {
  await press('Add photo');
  await press('Save');
  expect(screen.getByLabelText('Open photo 1 of 2')).toBeOnTheScreen();
});

test('a removed photo leaves the phone', async () => {
  await press('Remove photo 1');
  await press('Save');
  expect(files()).toEqual([]);
});

test('discarded changes leave the stored photos as they were', async () => {
  await press('Replace photo 1');
  await press('Back');
  await press('Discard changes');
  expect(files()).toEqual(['Frost.jpg']);
});

test('a file that is not a photo replaces nothing', async () => {
  services.photoFiles.unreadable.add(services.photoLibrary.picks[0]);
  await press('Replace photo 1');
  await press('Save');
  expect(files()).toEqual(['Frost.jpg']);
});

test('typing survives the app being closed behind the picker', async () => {
  services.photoLibrary.pick = () => new Promise(() => {});
  await fillIn('Notes', 'Dry oak');
  await press('Add photo');
  await reopenFormAfterBeingClosed();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dry oak');
});

test('unsaved typing is not kept once the picker has closed', async () => {
  await fillIn('Notes', 'Dry oak');
  await press('Add photo');
  await reopenFormAfterBeingClosed();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});
