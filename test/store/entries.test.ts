import {
  selectEntryOf,
  selectFire,
  selectFires,
  selectUnsavedResult,
} from '../../store/selectors';
import {
  deleteEntry,
  importPhoto,
  releasePhotos,
  saveEntry,
} from '../../store/workflows';
import {entryFields, openPhone, restart, SHOT} from './phone';

jest.useFakeTimers();

describe('saving', () => {
  test('a saved fire comes back whole after a restart', async () => {
    const phone = await openPhone();
    const fire = await phone.logFire({
      title: 'Première flambée 🔥',
      notes: 'Line one\n"Line two"',
    });
    const reopened = await restart(phone);
    expect(selectFires(reopened.state())).toEqual([fire]);
  });

  test('a saved result is no longer unsaved', async () => {
    const phone = await openPhone();
    await phone.logFire();
    expect(selectUnsavedResult(phone.state(), 'setup')).toBeUndefined();
  });

  test('two quick saves make one entry', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze();
    const save = () => phone.dispatch(saveEntry(id, entryFields));
    const [first, second] = await Promise.all([save(), save()]);
    expect(second).toBe(first);
    expect(selectFires(phone.state())).toHaveLength(1);
  });

  test('saving again changes only the edited fields and the time of the update', async () => {
    const phone = await openPhone();
    const {entry, analysis} = await phone.logFire();
    const updatedAt = '2031-02-03T04:05:06.000Z';
    jest.setSystemTime(new Date(updatedAt));
    await phone.dispatch(saveEntry(analysis.id, {...entry, title: 'Renamed'}));
    expect(selectEntryOf(phone.state(), analysis.id)).toEqual({
      ...entry,
      title: 'Renamed',
      updatedAt,
    });
  });

  test('a photo that an edit takes out is deleted', async () => {
    const phone = await openPhone();
    const added = await phone.dispatch(importPhoto(SHOT));
    const {entry, analysis} = await phone.logFire({photoUris: [added]});
    await phone.dispatch(saveEntry(analysis.id, {...entry, photoUris: []}));
    expect(phone.photoNames()).toEqual([]);
  });

  test('an analyzed photo that the entry leaves out is deleted', async () => {
    const phone = await openPhone();
    await phone.logFire({photoUris: []});
    expect(phone.photoNames()).toEqual([]);
  });

  test('an analysis without a result can’t be saved', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    await expect(
      phone.dispatch(saveEntry(id, entryFields)),
    ).rejects.toMatchObject({reason: 'write_failed'});
  });

  test('an entry that the next launch could not read is refused', async () => {
    const phone = await openPhone();
    await expect(phone.logFire({rating: 0})).rejects.toMatchObject({
      reason: 'write_failed',
    });
  });
});

describe('releasing photos', () => {
  test('only the photos that no record uses are removed', async () => {
    const phone = await openPhone();
    const {entry} = await phone.logFire();
    await phone.dispatch(importPhoto(SHOT));
    await phone.dispatch(releasePhotos(phone.photoNames()));
    expect(phone.photoNames()).toEqual(entry.photoUris);
  });

  test('a photo that a save under way needs is kept', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze();
    const added = await phone.dispatch(importPhoto(SHOT));
    await Promise.all([
      phone.dispatch(saveEntry(id, {...entryFields, photoUris: [added]})),
      phone.dispatch(releasePhotos([added])),
    ]);
    expect(phone.photoNames()).toContain(added);
  });

  test('a file that can’t be removed is not an error', async () => {
    const phone = await openPhone();
    jest.spyOn(phone.photoFiles, 'remove').mockRejectedValue(new Error('I/O'));
    await expect(
      phone.dispatch(releasePhotos(['spare.jpg'])),
    ).resolves.toBeUndefined();
  });
});

describe('deleting', () => {
  test('an entry goes with its analysis and the photos of both', async () => {
    const phone = await openPhone();
    const added = await phone.dispatch(importPhoto(SHOT));
    const {entry} = await phone.logFire({photoUris: [added]});
    await phone.dispatch(deleteEntry(entry.id));
    expect(phone.storage.rows.size).toBe(0);
    expect(phone.photoNames()).toEqual([]);
  });

  test('a photo that another entry uses stays', async () => {
    const phone = await openPhone();
    const {entry} = await phone.logFire();
    await phone.logFire({photoUris: entry.photoUris});
    await phone.dispatch(deleteEntry(entry.id));
    expect(phone.photoNames()).toContain(entry.photoUris[0]);
  });

  test('a failed delete leaves the fire and its photos', async () => {
    const phone = await openPhone();
    const fire = await phone.logFire();
    jest.spyOn(phone.storage, 'removeMany').mockRejectedValue(new Error('I/O'));
    await expect(
      phone.dispatch(deleteEntry(fire.entry.id)),
    ).rejects.toMatchObject({reason: 'write_failed'});
    expect(selectFires(phone.state())).toEqual([fire]);
    expect(phone.photoNames()).toEqual(fire.entry.photoUris);
  });
});

describe('the list of fires', () => {
  test('the newest comes first', async () => {
    const phone = await openPhone();
    const older = await phone.logFire();
    jest.advanceTimersByTime(1000);
    const newer = await phone.logFire();
    expect(selectFires(phone.state())).toEqual([newer, older]);
  });

  test('the list keeps its identity when a draft changes', async () => {
    const phone = await openPhone();
    await phone.logFire();
    const fires = selectFires(phone.state());
    await phone.takePhoto();
    expect(selectFires(phone.state())).toBe(fires);
  });

  test('a fire keeps its identity when another is saved', async () => {
    const phone = await openPhone();
    const fire = await phone.logFire();
    await phone.logFire();
    expect(selectFire(phone.state(), fire.entry.id)).toBe(fire);
    expect(selectFires(phone.state())).toContain(fire);
  });
});
