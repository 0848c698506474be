import {screen} from '@testing-library/react-native';
import {openNewEntry} from '../../support/log';
import {press, renderApp, wait} from '../../support/renderApp';

const rounded = '44.2795, -73.9799';

let locator;
let storage;
beforeEach(async () => {
  ({locator, storage} = await renderApp());
});

describe('with the setting off', () => {
  beforeEach(openNewEntry);

  test('saving does not read the location', async () => {
    await press('Save');
    expect(locator.reads).toBe(0);
  });

  test('a tap stores the location to four decimals', async () => {
    await press('Use current location');
    await press('Save');
    expect([...storage.rows.values()].join()).toContain(
      '"lat":44.2795,"lng":-73.9799,',
    );
  });

  test('the location can be removed', async () => {
    await press('Use current location');
    await press('Remove location');
    await press('Save');
    expect(screen.queryByText(rounded)).toBeNull();
  });

  test('after a denial only the typed place is offered', async () => {
    locator.reading = {outcome: 'denied'};
    await press('Use current location');
    expect(screen.queryByText('Use current location')).toBeNull();
  });

  test('a location that was not found can be tried again', async () => {
    const found = locator.reading;
    locator.reading = {outcome: 'unavailable'};
    await press('Use current location');
    locator.reading = found;
    await press('Use current location');
    expect(screen.getByText(rounded)).toBeOnTheScreen();
  });
});

describe('with the setting on', () => {
  beforeEach(async () => {
    await press('Settings');
    await press('Save location by default', 'switch');
    await press('Back');
    await openNewEntry();
  });

  test('opening the form does not read the location', () => {
    expect(locator.reads).toBe(0);
  });

  test('the tap that saves also reads the location', async () => {
    await press('Save with current location');
    expect(screen.getByText(rounded)).toBeOnTheScreen();
  });

  test('the location can be left out', async () => {
    await press('Save without location');
    expect(locator.reads).toBe(0);
  });

  test('a failed read saves the entry, and says that it has no location', async () => {
    locator.reading = {outcome: 'unavailable'};
    await press('Save with current location');
    expect(screen.getByText(/^Saved without a location/)).toBeOnTheScreen();
  });

  test('a location that was read outlasts a failed save', async () => {
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('I/O error'));
    await press('Save with current location');
    expect(screen.getByText(rounded)).toBeOnTheScreen();
  });

  test('a form that is discarded during the read is not saved', async () => {
    locator.read = () =>
      new Promise(resolve => setTimeout(resolve, 5000, locator.reading));
    await press('Smoky', 'radio');
    await press('Save with current location');
    await press('Back');
    await press('Discard changes');
    await wait(5000);
    expect(screen.getByText('Save to log')).toBeOnTheScreen();
  });

  test('an edit does not offer the location on saving', async () => {
    await press('Save without location');
    await press('Edit entry');
    expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
  });
});
