import {
  selectFires,
  selectUnits,
  selectUnsavedResult,
} from '../../store/selectors';
import {
  changeSettings,
  deleteAllData,
  deleteEntry,
  discardAnalysis,
  editDraft,
  importPhoto,
  removeDraftPhoto,
  saveEntry,
  setAnswers,
  submitAnalysis,
} from '../../store/workflows';
import {entryFields, openPhone, restart, SHOT} from './phone';

const diskFull = {reason: 'disk_full'};

describe('saving on a full disk', () => {
  test('a new entry is refused, and its result stays unsaved', async () => {
    const phone = await openPhone();
    const result = await phone.analyze();
    phone.disk.full = true;
    await expect(
      phone.dispatch(saveEntry(result.id, entryFields)),
    ).rejects.toMatchObject(diskFull);
    expect(selectUnsavedResult(phone.state(), 'setup')).toEqual(result);
  });

  test('two quick saves both fail and leave no entry', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze();
    phone.disk.full = true;
    const save = () => phone.dispatch(saveEntry(id, entryFields));
    expect(await Promise.allSettled([save(), save()])).toMatchObject([
      {reason: diskFull},
      {reason: diskFull},
    ]);
    expect(selectFires(phone.state())).toEqual([]);
  });

  test('an edit is refused, and the entry keeps its text and photos', async () => {
    const phone = await openPhone();
    const added = await phone.dispatch(importPhoto(SHOT));
    const fire = await phone.logFire({photoUris: [added]});
    phone.disk.full = true;
    const edit = {...fire.entry, title: 'Renamed', photoUris: []};
    await expect(
      phone.dispatch(saveEntry(fire.analysis.id, edit)),
    ).rejects.toMatchObject(diskFull);
    expect(selectFires(phone.state())).toEqual([fire]);
    expect(phone.photoNames()).toContain(added);
  });

  test('once there is room, a save stores the entry and the result that did not fit', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    phone.disk.full = true;
    await phone.dispatch(submitAnalysis(id));
    await expect(phone.dispatch(saveEntry(id, entryFields))).rejects.toThrow();
    phone.disk.full = false;
    await phone.dispatch(saveEntry(id, entryFields));
    const reopened = await restart(phone);
    expect(selectFires(reopened.state())).toMatchObject([
      {entry: entryFields, analysis: {id, status: 'complete'}},
    ]);
  });

  test('a setting is refused and goes back', async () => {
    const phone = await openPhone();
    phone.disk.full = true;
    await expect(
      phone.dispatch(changeSettings({units: 'imperial'})),
    ).rejects.toMatchObject(diskFull);
    expect(selectUnits(phone.state())).toBe('metric');
  });
});

describe('analyzing on a full disk', () => {
  test('the result is shown, even after a setting was refused', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    phone.disk.full = true;
    await expect(
      phone.dispatch(changeSettings({units: 'imperial'})),
    ).rejects.toThrow();
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysis(id)?.status).toBe('complete');
  });

  test('a symptom that could not be stored still reaches the service', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto('diagnose');
    phone.disk.full = true;
    await phone.dispatch(
      editDraft('diagnose', {symptoms: ['smoke_into_room']}),
    );
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysisClient.requests[0]?.request.symptoms).toEqual([
      'smoke_into_room',
    ]);
  });

  test('a removed photo is not sent', async () => {
    const phone = await openPhone();
    await phone.takePhoto();
    const {id} = await phone.takePhoto();
    phone.disk.full = true;
    await phone.dispatch(removeDraftPhoto('setup', 'photo-1.jpg'));
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysisClient.requests[0]?.photoUris).toEqual([
      phone.photoFiles.uriOf('photo-2.jpg'),
    ]);
  });

  test('a removed photo’s file stays while the stored draft names it', async () => {
    const phone = await openPhone();
    await phone.takePhoto();
    phone.disk.full = true;
    await phone.dispatch(removeDraftPhoto('setup', 'photo-1.jpg'));
    expect(phone.photoNames()).toEqual(['photo-1.jpg']);
  });

  test('questions can still be answered', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze('diagnose');
    phone.disk.full = true;
    await phone.dispatch(setAnswers(id, {chimney_fire: 'yes'}));
    expect(phone.analysis(id)).toMatchObject({answers: {chimney_fire: 'yes'}});
  });
});

describe('deleting on a full disk, with another change waiting to be written', () => {
  async function fullPhone() {
    const phone = await openPhone();
    const fire = await phone.logFire();
    const result = await phone.analyze();
    phone.disk.full = true;
    await phone.dispatch(editDraft('setup', {userFuels: ['logs']}));
    return {phone, fire, result};
  }

  test('an entry can be deleted', async () => {
    const {phone, fire, result} = await fullPhone();
    await phone.dispatch(deleteEntry(fire.entry.id));
    expect(selectFires((await restart(phone)).state())).toEqual([]);
    expect(phone.photoNames()).toEqual(result.photoUris);
  });

  test('a result can be discarded', async () => {
    const {phone, fire, result} = await fullPhone();
    await phone.dispatch(discardAnalysis(result.id));
    expect((await restart(phone)).analysis(result.id)).toBeUndefined();
    expect(phone.photoNames()).toEqual(fire.entry.photoUris);
  });

  test('all data can be deleted', async () => {
    const {phone} = await fullPhone();
    await phone.dispatch(deleteAllData());
    expect(phone.storage.rows.size).toBe(0);
    expect(phone.photoNames()).toEqual([]);
  });
});
