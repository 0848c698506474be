import type {FakeServices} from '../../dev/fakes';
import {sampleFires} from '../../dev/samples';
import {selectPhotosInUse, selectUnreadableCount} from '../../store/selectors';
import {
  changeSettings,
  deleteAllData,
  deleteEntry,
  importPhoto,
  saveEntry,
  submitAnalysis,
} from '../../store/workflows';
import {copyOfDisk, entryFields, openPhone, servicesWith, SHOT} from './phone';

/** Copies the disk after every change to it: each copy is a place where the app could have been stopped. */
function recordStops(phone: FakeServices) {
  const stops: FakeServices[] = [];
  const recorded =
    <Input, Output>(step: (input: Input) => Promise<Output>) =>
    async (input: Input) => {
      const output = await step(input);
      stops.push(copyOfDisk(phone));
      return output;
    };
  const {storage, photoFiles} = phone;
  storage.setMany = recorded(storage.setMany);
  storage.removeMany = recorded(storage.removeMany);
  photoFiles.add = recorded(photoFiles.add);
  photoFiles.remove = recorded(photoFiles.remove);
  return stops;
}

async function expectWholeAtEach(stops: FakeServices[]) {
  expect(stops.length).toBeGreaterThan(1);
  for (const stop of stops) {
    const {state, photoFiles} = await openPhone(stop);
    const missingPhotos = [...selectPhotosInUse(state())].filter(
      name => !photoFiles.files.has(name),
    );
    expect(missingPhotos).toEqual([]);
    // An entry without its analysis counts as unreadable.
    expect(selectUnreadableCount(state())).toBe(0);
  }
}

describe('no entry is left without its analysis or photos by stopping', () => {
  test('between a photo and its saved entry', async () => {
    const phone = await openPhone();
    await phone.analyze();
    const stops = recordStops(phone);
    await phone.logFire();
    await expectWholeAtEach(stops);
  });

  test('during a save whose result was not stored yet', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    phone.disk.full = true;
    await phone.dispatch(submitAnalysis(id));
    phone.disk.full = false;
    const stops = recordStops(phone);
    const added = await phone.dispatch(importPhoto(SHOT));
    await phone.dispatch(saveEntry(id, {...entryFields, photoUris: [added]}));
    await expectWholeAtEach(stops);
  });

  test('during an edit that replaces a photo', async () => {
    const phone = await openPhone();
    const replaced = await phone.dispatch(importPhoto(SHOT));
    const {entry} = await phone.logFire({photoUris: [replaced]});
    const stops = recordStops(phone);
    const added = await phone.dispatch(importPhoto(SHOT));
    await phone.dispatch(
      saveEntry(entry.analysisId, {...entry, photoUris: [added]}),
    );
    await expectWholeAtEach(stops);
  });

  test('during a delete', async () => {
    const phone = await openPhone();
    const {entry} = await phone.logFire();
    const stops = recordStops(phone);
    await phone.dispatch(deleteEntry(entry.id));
    await expectWholeAtEach(stops);
  });

  test('between the batches of Delete all', async () => {
    const phone = await openPhone(await servicesWith(sampleFires(600)));
    // Rows without a pair make a batch end between an entry and its analysis.
    await phone.takePhoto();
    await phone.dispatch(changeSettings({units: 'imperial'}));
    const stops = recordStops(phone);
    await phone.dispatch(deleteAllData());
    await expectWholeAtEach(stops);
  });
});
