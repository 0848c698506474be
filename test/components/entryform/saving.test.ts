import {act, fireEvent, screen} from '@testing-library/react-native';
import {fire} from '../../support/fire';
import {fillIn, openEntry, openNewEntry} from '../../support/log';
import {press, renderApp, restartApp, wait} from '../../support/renderApp';

describe('a new entry', () => {
  let services;
  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 7, 19));
    services = await renderApp();
    await openNewEntry();
  });

  test('is saved with one tap', async () => {
    await press('Save');
    expect(
      screen.getByRole('heading', {name: 'Thursday evening fire'}),
    ).toBeOnTheScreen();
  });

  test('is made once when Save is tapped twice', async () => {
    const save = screen.getByRole('button', {name: 'Save'});
    await act(async () => {
      fireEvent.press(save);
      fireEvent.press(save);
    });
    await wait();
    await restartApp(services);
    expect(screen.getAllByText('Thursday evening fire')).toHaveLength(1);
  });

  test('does not lead back to its form', async () => {
    await press('Save');
    await press('Back');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('is opened by its result from then on', async () => {
    await press('Save');
    await press('Back');
    await press('View in log');
    expect(screen.getByText('Saved analysis')).toBeOnTheScreen();
  });

  test('keeps all of a title that is too long', async () => {
    await fillIn('Title', '🔥'.repeat(82));
    await press('Save');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🔥'.repeat(82));
  });

  test('says how much too long its notes are', async () => {
    await fillIn('Notes', 'a'.repeat(4005));
    expect(screen.getByText(/^Too long by 5\./)).toBeOnTheScreen();
  });

  describe('on a full disk', () => {
    beforeEach(async () => {
      await fillIn('Notes', 'Dry oak');
      services.disk.full = true;
      await press('Save');
    });

    test('gives the reason', () => {
      expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    });

    test('keeps the form', () => {
      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dry oak');
    });

    test('is saved once there is room', async () => {
      services.disk.full = false;
      await press('Save');
      await restartApp(services);
      await press(/Thursday evening fire/);
      expect(screen.getByText('Dry oak')).toBeOnTheScreen();
    });
  });
});

describe('an edit', () => {
  beforeEach(async () => {
    await openEntry(fire('Frost'));
    await press('Edit entry');
  });

  test('returns to the entry, changed', async () => {
    await fillIn('Title', 'Thaw');
    await press('Save');
    expect(screen.getByRole('heading', {name: 'Thaw'})).toBeOnTheScreen();
  });

  test('with no change is left without a question', async () => {
    await press('Back');
    expect(screen.getByRole('heading', {name: 'Frost'})).toBeOnTheScreen();
  });

  test('can be kept when leaving asks', async () => {
    await fillIn('Title', 'Thaw');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Thaw');
  });

  test('can be discarded when leaving asks', async () => {
    await fillIn('Title', 'Thaw');
    await press('Back');
    await press('Discard changes');
    expect(screen.getByRole('heading', {name: 'Frost'})).toBeOnTheScreen();
  });
});
