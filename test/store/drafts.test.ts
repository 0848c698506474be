import {selectDraft} from '../../store/selectors';
import {
  addDraftPhoto,
  discardAnalysis,
  editDraft,
  removeDraftPhoto,
  reuseSetup,
  startDiagnosisFrom,
  submitAnalysis,
} from '../../store/workflows';
import {openPhone, restart, SHOT} from './phone';

describe('photos', () => {
  test('the first photo makes a draft', async () => {
    const phone = await openPhone();
    await phone.dispatch(addDraftPhoto('setup', SHOT));
    expect(selectDraft(phone.state(), 'setup')).toMatchObject({
      status: 'draft',
      photoUris: ['photo-1.jpg'],
    });
  });

  test('each mode has its own draft', async () => {
    const phone = await openPhone();
    await phone.takePhoto('setup');
    const diagnosis = await phone.takePhoto('diagnose');
    expect(diagnosis.photoUris).toEqual(['photo-2.jpg']);
  });

  test('of four photos added at once, the first three are kept', async () => {
    const phone = await openPhone();
    await Promise.all(
      ['a', 'b', 'c', 'd'].map(uri =>
        phone.dispatch(addDraftPhoto('setup', uri)),
      ),
    );
    expect([...phone.photoFiles.files.values()]).toEqual(['a', 'b', 'c']);
    expect(selectDraft(phone.state(), 'setup')?.photoUris).toEqual(
      phone.photoNames(),
    );
  });

  test('a photo that can’t be decoded is refused as unreadable', async () => {
    const phone = await openPhone();
    phone.photoFiles.unreadable.add(SHOT);
    await expect(phone.takePhoto()).rejects.toMatchObject({
      reason: 'unreadable_photo',
    });
  });

  test('a photo that does not fit is refused as a full disk', async () => {
    const phone = await openPhone();
    phone.disk.full = true;
    await expect(phone.takePhoto()).rejects.toMatchObject({
      reason: 'disk_full',
    });
  });

  test('a photo whose draft can’t be written leaves no trace', async () => {
    const phone = await openPhone();
    const draft = await phone.takePhoto();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('I/O'));
    await expect(phone.takePhoto()).rejects.toMatchObject({
      reason: 'write_failed',
    });
    expect(phone.analysis(draft.id)).toEqual(draft);
    expect(phone.photoNames()).toEqual(draft.photoUris);
  });

  test('a chip ticked while a photo’s write is failing stays ticked', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    jest
      .spyOn(phone.storage, 'setMany')
      .mockRejectedValue(new Error('I/O'))
      .mockImplementationOnce(() => {
        phone.dispatch(editDraft('setup', {userFuels: ['coal']}));
        return Promise.reject(new Error('I/O'));
      });
    await expect(phone.takePhoto()).rejects.toThrow();
    expect(phone.analysis(id)?.userFuels).toEqual(['coal']);
  });

  test('removing a photo deletes its file', async () => {
    const phone = await openPhone();
    await phone.takePhoto();
    const {id} = await phone.takePhoto();
    await phone.dispatch(removeDraftPhoto('setup', 'photo-1.jpg'));
    expect(phone.analysis(id)?.photoUris).toEqual(['photo-2.jpg']);
    expect(phone.photoNames()).toEqual(['photo-2.jpg']);
  });
});

describe('editing', () => {
  test('a chip is ticked before its write ends', async () => {
    const phone = await openPhone();
    phone.dispatch(editDraft('diagnose', {symptoms: ['weak_draw']}));
    expect(selectDraft(phone.state(), 'diagnose')?.symptoms).toEqual([
      'weak_draw',
    ]);
  });

  test('a draft survives a restart with its photos and chips', async () => {
    const phone = await openPhone();
    const draft = await phone.takePhoto();
    await phone.dispatch(editDraft('setup', {userFuels: ['coal']}));
    const reopened = await restart(phone);
    expect(selectDraft(reopened.state(), 'setup')).toEqual({
      ...draft,
      userFuels: ['coal'],
    });
    expect(reopened.photoNames()).toEqual(draft.photoUris);
  });

  test('a slow write can’t overtake a later one', async () => {
    const phone = await openPhone();
    const {setMany} = phone.storage;
    let later = Promise.resolve();
    jest.spyOn(phone.storage, 'setMany').mockImplementationOnce(async rows => {
      later = phone.dispatch(editDraft('setup', {userFuels: ['coal']}));
      await new Promise(resolve => setTimeout(resolve));
      await setMany(rows);
    });
    await phone.dispatch(editDraft('setup', {userFuels: ['logs']}));
    await later;
    const reopened = await restart(phone);
    expect(selectDraft(reopened.state(), 'setup')?.userFuels).toEqual(['coal']);
  });

  test('editing a failed analysis makes it a draft again', async () => {
    const phone = await openPhone();
    phone.analysisClient.answerWith('failure');
    const {id} = await phone.analyze();
    await phone.dispatch(editDraft('setup', {userFuels: ['logs']}));
    expect(phone.analysis(id)).toMatchObject({
      status: 'draft',
      errorCode: null,
    });
  });

  test('a reused setup ticks its known fuels', async () => {
    const phone = await openPhone();
    await phone.dispatch(
      reuseSetup({fuels: ['logs', 'unknown'], method: 'log_cabin'}),
    );
    expect(selectDraft(phone.state(), 'setup')?.userFuels).toEqual(['logs']);
  });

  test('a reused setup reaches the service as hints', async () => {
    const phone = await openPhone();
    await phone.dispatch(reuseSetup({fuels: ['logs'], method: 'log_cabin'}));
    await phone.analyze();
    expect(phone.analysisClient.requests[0]?.request.hints).toEqual({
      fuels: ['logs'],
      method: 'log_cabin',
    });
  });

  test('diagnosing again starts from the result’s fuels and symptoms, without its photos', async () => {
    const phone = await openPhone();
    phone.analysisClient.observe({fuels: ['logs']});
    await phone.dispatch(
      editDraft('diagnose', {userFuels: ['paper'], symptoms: ['smoldering']}),
    );
    const {id} = await phone.analyze('diagnose');
    await phone.dispatch(startDiagnosisFrom(id));
    expect(selectDraft(phone.state(), 'diagnose')).toMatchObject({
      userFuels: ['logs', 'paper'],
      symptoms: ['smoldering'],
      photoUris: [],
    });
  });

  test('an edit drops the answer to the draft as it was', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    const answer = phone.holdAnswer();
    const submitted = phone.dispatch(submitAnalysis(id));
    await phone.dispatch(editDraft('setup', {userFuels: ['coal']}));
    answer.release();
    await submitted;
    expect(phone.analysis(id)).toMatchObject({
      status: 'draft',
      userFuels: ['coal'],
    });
  });
});

describe('discarding', () => {
  test('a discarded draft leaves no row or photo', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    await phone.dispatch(discardAnalysis(id));
    expect(phone.storage.rows.size).toBe(0);
    expect(phone.photoNames()).toEqual([]);
  });

  test('a result whose row can’t be removed stays, with its photo', async () => {
    const phone = await openPhone();
    const result = await phone.analyze();
    jest.spyOn(phone.storage, 'removeMany').mockRejectedValue(new Error('I/O'));
    await expect(
      phone.dispatch(discardAnalysis(result.id)),
    ).rejects.toMatchObject({reason: 'write_failed'});
    expect(phone.analysis(result.id)).toEqual(result);
    expect(phone.photoNames()).toEqual(result.photoUris);
  });

  test('a saved analysis can’t be discarded', async () => {
    const phone = await openPhone();
    const {analysis} = await phone.logFire();
    await phone.dispatch(discardAnalysis(analysis.id));
    expect(phone.analysis(analysis.id)).toEqual(analysis);
  });
});
