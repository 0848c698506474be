import {screen} from '@testing-library/react-native';
import {fire} from '../support/fire';
import {openEntry} from '../support/log';
import {press} from '../support/renderApp';

async function answerDelete(reply) {
  const services = await openEntry(fire('Only fire'));
  await press('Delete entry');
  await press(reply);
  return services;
}

test('deleting the only entry empties the list', async () => {
  await answerDelete('Delete');
  expect(
    screen.getByText('Save a fire after analysis to see it here.'),
  ).toBeOnTheScreen();
});

test('deleting an entry removes its photo file', async () => {
  const {photoFiles} = await answerDelete('Delete');
  expect(photoFiles.files.size).toBe(0);
});

test('nothing is deleted without the confirmation', async () => {
  const {photoFiles} = await answerDelete('Cancel');
  expect(photoFiles.files.size).toBe(1);
});
