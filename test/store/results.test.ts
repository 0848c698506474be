import {
  selectCorrection,
  selectDraft,
  selectFires,
  selectUnsavedResult,
} from '../../store/selectors';
import {
  cancelAnalysis,
  correctSetup,
  saveEntry,
  setAnswers,
} from '../../store/workflows';
import {entryFields, openPhone, restart} from './phone';

jest.useFakeTimers();

describe('unsaved results', () => {
  test('an answer turns the draft into the mode’s unsaved result', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze();
    expect(selectDraft(phone.state(), 'setup')).toBeUndefined();
    expect(selectUnsavedResult(phone.state(), 'setup')).toMatchObject({
      id,
      setupType: 'freestanding_stove',
    });
  });

  test('the phone’s own rules correct the answer', async () => {
    const phone = await openPhone();
    phone.analysisClient.answerWith('pellet_stove');
    expect(await phone.analyze()).toMatchObject({
      method: 'pellet_startup',
      damper: 'not_applicable',
    });
  });

  test('a result survives a restart with its answers', async () => {
    const phone = await openPhone();
    const result = await phone.analyze('diagnose');
    await phone.dispatch(setAnswers(result.id, {cold_flue: 'yes'}));
    const reopened = await restart(phone);
    expect(reopened.analysis(result.id)).toEqual({
      ...result,
      answers: {cold_flue: 'yes'},
    });
  });

  test('a newer result removes the older one and its photos', async () => {
    const phone = await openPhone();
    const older = await phone.analyze();
    const newer = await phone.analyze();
    expect(phone.analysis(older.id)).toBeUndefined();
    expect(phone.photoNames()).toEqual(newer.photoUris);
  });

  test('an older result that could not be removed goes with the next', async () => {
    const phone = await openPhone();
    await phone.analyze();
    const removal = jest
      .spyOn(phone.storage, 'removeMany')
      .mockRejectedValue(new Error('I/O'));
    await phone.analyze();
    removal.mockRestore();
    const newest = await phone.analyze();
    expect(phone.photoNames()).toEqual(newest.photoUris);
  });

  test('a newer analysis that fails leaves the older result', async () => {
    const phone = await openPhone();
    const older = await phone.analyze();
    phone.analysisClient.answerWith('failure');
    await phone.analyze();
    expect(selectUnsavedResult(phone.state(), 'setup')).toEqual(older);
  });

  test('a result leaves the other mode’s result', async () => {
    const phone = await openPhone();
    const setup = await phone.analyze('setup');
    await phone.analyze('diagnose');
    expect(selectUnsavedResult(phone.state(), 'setup')).toEqual(setup);
  });

  test('a newer result leaves a saved one', async () => {
    const phone = await openPhone();
    const fire = await phone.logFire();
    await phone.analyze();
    expect(selectFires(phone.state())).toEqual([fire]);
  });
});

describe('correcting the setup', () => {
  async function phoneWaitingForCorrection() {
    const phone = await openPhone();
    const result = await phone.analyze();
    const answer = phone.holdAnswer();
    const corrected = phone.dispatch(correctSetup(result.id, 'fire_pit'));
    const answerArrives = () => {
      answer.release();
      return corrected;
    };
    return {phone, result, answerArrives};
  }

  test('the earlier result stays while a correction is pending', async () => {
    const {phone, result} = await phoneWaitingForCorrection();
    expect(selectCorrection(phone.state(), result.id)).toEqual({
      setup: 'fire_pit',
      status: 'pending',
      errorCode: null,
    });
    expect(phone.analysis(result.id)).toEqual(result);
  });

  test('the corrected result replaces the earlier one under the same id', async () => {
    const {phone, result, answerArrives} = await phoneWaitingForCorrection();
    await answerArrives();
    const reopened = await restart(phone);
    expect(reopened.analysis(result.id)).toMatchObject({
      setupType: 'fire_pit',
      userOverrideSetup: 'fire_pit',
      photoUris: result.photoUris,
    });
  });

  test('a correction is over once it is answered', async () => {
    const {phone, result, answerArrives} = await phoneWaitingForCorrection();
    await answerArrives();
    expect(selectCorrection(phone.state(), result.id)).toBeUndefined();
  });

  test('a high flag carries over to the corrected result', async () => {
    const phone = await openPhone();
    phone.analysisClient.answerWith('high_flag');
    const {id} = await phone.analyze();
    phone.analysisClient.answerWith('stove');
    await phone.dispatch(correctSetup(id, 'insert'));
    expect(phone.analysis(id)).toMatchObject({
      setupType: 'insert',
      safetyFlags: expect.arrayContaining([
        expect.objectContaining({severity: 'high'}),
      ]),
    });
  });

  test('a failed correction gives its reason and keeps the earlier result', async () => {
    const {phone, result} = await phoneWaitingForCorrection();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(selectCorrection(phone.state(), result.id)).toEqual({
      setup: 'fire_pit',
      status: 'failed',
      errorCode: 'timeout',
    });
    expect(phone.analysis(result.id)).toEqual(result);
  });

  test('a canceled correction changes nothing', async () => {
    const {phone, result, answerArrives} = await phoneWaitingForCorrection();
    phone.dispatch(cancelAnalysis(result.id));
    await answerArrives();
    expect(selectCorrection(phone.state(), result.id)).toBeUndefined();
    expect(phone.analysis(result.id)).toEqual(result);
  });

  test('closing the app during a correction keeps the earlier result', async () => {
    const {phone, result} = await phoneWaitingForCorrection();
    await jest.advanceTimersByTimeAsync(1000);
    const reopened = await restart(phone);
    expect(reopened.analysis(result.id)).toEqual(result);
  });

  test('the later of two corrections wins, even if it is answered first', async () => {
    const {phone, result, answerArrives} = await phoneWaitingForCorrection();
    await phone.dispatch(correctSetup(result.id, 'insert'));
    await answerArrives();
    expect(phone.analysis(result.id)).toMatchObject({setupType: 'insert'});
  });

  test('a correction that is answered after a save does not change what was saved', async () => {
    const {phone, result, answerArrives} = await phoneWaitingForCorrection();
    const {id, photoUris} = result;
    await phone.dispatch(saveEntry(id, {...entryFields, photoUris}));
    await answerArrives();
    expect(phone.analysis(result.id)).toEqual(result);
  });

  test('a saved analysis is never run again', async () => {
    const phone = await openPhone();
    const {analysis} = await phone.logFire();
    await phone.dispatch(correctSetup(analysis.id, 'insert'));
    expect(phone.analysisClient.requests).toHaveLength(1);
  });
});
