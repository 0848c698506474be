import {createFakeServices} from '../../dev/fakes';
import {
  selectFires,
  selectSettings,
  selectUnreadableCount,
} from '../../store/selectors';
import {
  addDraftPhoto,
  changeSettings,
  deleteAllData,
  submitAnalysis,
} from '../../store/workflows';
import {openPhone, restart, SHOT} from './phone';

describe('settings', () => {
  test('a new phone has its region’s units, and location off', async () => {
    const phone = await openPhone({
      ...createFakeServices(),
      regionUnits: 'imperial',
    });
    expect(selectSettings(phone.state())).toEqual({
      units: 'imperial',
      defaultLocation: false,
    });
  });

  test('two quick changes both survive a restart', async () => {
    const phone = await openPhone();
    await Promise.all([
      phone.dispatch(changeSettings({units: 'imperial'})),
      phone.dispatch(changeSettings({defaultLocation: true})),
    ]);
    const reopened = await restart(phone);
    expect(selectSettings(reopened.state())).toEqual({
      units: 'imperial',
      defaultLocation: true,
    });
  });
});

describe('deleting all data', () => {
  async function wellUsedPhone() {
    const services = createFakeServices();
    services.storage.rows.set('damaged:entry', '{"vers');
    const phone = await openPhone(services);
    await phone.dispatch(
      changeSettings({units: 'imperial', defaultLocation: true}),
    );
    await phone.logFire();
    await phone.analyze();
    await phone.takePhoto('diagnose');
    phone.photoFiles.temporary.add('file:///tmp/left-by-picker.jpg');
    return phone;
  }

  test('no row is left, not even an unreadable one', async () => {
    const phone = await wellUsedPhone();
    await phone.dispatch(deleteAllData());
    expect(phone.storage.rows.size).toBe(0);
    expect(selectUnreadableCount(phone.state())).toBe(0);
  });

  test('no photo or temporary file is left', async () => {
    const phone = await wellUsedPhone();
    await phone.dispatch(deleteAllData());
    expect(phone.photoNames()).toEqual([]);
    expect(phone.photoFiles.temporary.size).toBe(0);
  });

  test('the app is as new, and still is after a restart', async () => {
    const asNew = (await openPhone()).state();
    const phone = await wellUsedPhone();
    await phone.dispatch(deleteAllData());
    expect(phone.state()).toEqual(asNew);
    expect((await restart(phone)).state()).toEqual(asNew);
  });

  test('a later save brings nothing back', async () => {
    const phone = await wellUsedPhone();
    await phone.dispatch(deleteAllData());
    const fire = await phone.logFire();
    expect(selectFires((await restart(phone)).state())).toEqual([fire]);
  });

  test('an analysis in flight is aborted', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    const answer = phone.holdAnswer();
    phone.dispatch(submitAnalysis(id));
    await phone.dispatch(deleteAllData());
    expect(answer.aborted).toBe(true);
  });

  test('a photo that was still being added goes too', async () => {
    const phone = await openPhone();
    await Promise.all([
      phone.dispatch(addDraftPhoto('setup', SHOT)),
      phone.dispatch(deleteAllData()),
    ]);
    expect(phone.storage.rows.size).toBe(0);
    expect(phone.photoNames()).toEqual([]);
  });

  test('if the rows can’t be removed, it fails and everything stays', async () => {
    const phone = await wellUsedPhone();
    const before = {state: phone.state(), photos: phone.photoNames()};
    jest.spyOn(phone.storage, 'removeMany').mockRejectedValue(new Error('I/O'));
    await expect(phone.dispatch(deleteAllData())).rejects.toMatchObject({
      reason: 'write_failed',
    });
    expect({state: phone.state(), photos: phone.photoNames()}).toEqual(before);
  });

  test('if a photo can’t be removed, it does not claim success', async () => {
    const phone = await wellUsedPhone();
    jest.spyOn(phone.photoFiles, 'remove').mockRejectedValue(new Error('I/O'));
    await expect(phone.dispatch(deleteAllData())).rejects.toMatchObject({
      reason: 'write_failed',
    });
  });
});
