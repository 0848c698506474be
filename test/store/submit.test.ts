import {selectDraft} from '../../store/selectors';
import {
  cancelAnalysis,
  changeSettings,
  deleteAllData,
  discardAnalysis,
  editDraft,
  submitAnalysis,
} from '../../store/workflows';
import {openPhone, restart} from './phone';

jest.useFakeTimers();

async function phoneWaitingForAnswer() {
  const phone = await openPhone();
  const draft = await phone.takePhoto();
  const answer = phone.holdAnswer();
  const submitted = phone.dispatch(submitAnalysis(draft.id));
  const answerArrives = () => {
    answer.release();
    return submitted;
  };
  return {phone, draft, answer, answerArrives};
}

describe('sending', () => {
  test('a submitted draft is pending at once', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    phone.dispatch(submitAnalysis(id));
    expect(phone.analysis(id)?.status).toBe('pending');
  });

  test('the request leaves without waiting for storage', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    jest.spyOn(phone.storage, 'setMany').mockReturnValue(new Promise(() => {}));
    phone.dispatch(submitAnalysis(id));
    expect(phone.analysisClient.requests).toHaveLength(1);
  });

  test('the request holds the photos, the choices and the units, and nothing else', async () => {
    const phone = await openPhone();
    await phone.dispatch(changeSettings({units: 'imperial'}));
    await phone.dispatch(
      editDraft('diagnose', {userFuels: ['logs'], symptoms: ['weak_draw']}),
    );
    await phone.analyze('diagnose');
    expect(phone.analysisClient.requests).toEqual([
      {
        photoUris: ['file:///documents/photos/photo-1.jpg'],
        request: {
          mode: 'diagnose',
          userFuels: ['logs'],
          symptoms: ['weak_draw'],
          userOverrideSetup: null,
          hints: null,
          units: 'imperial',
        },
      },
    ]);
  });

  test('two quick submits send one request', async () => {
    const phone = await openPhone();
    const {id} = await phone.takePhoto();
    await Promise.all([
      phone.dispatch(submitAnalysis(id)),
      phone.dispatch(submitAnalysis(id)),
    ]);
    expect(phone.analysisClient.requests).toHaveLength(1);
  });

  test('a complete analysis is not sent again', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze();
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysisClient.requests).toHaveLength(1);
  });

  test('offline, it fails without a request', async () => {
    const phone = await openPhone();
    phone.online.set(false);
    expect(await phone.analyze()).toMatchObject({errorCode: 'offline'});
    expect(phone.analysisClient.requests).toEqual([]);
  });

  test('with no photo, it fails without a request', async () => {
    const phone = await openPhone();
    await phone.dispatch(editDraft('setup', {userFuels: ['logs']}));
    const {id} = selectDraft(phone.state(), 'setup')!;
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysis(id)?.errorCode).toBe('no_photo');
    expect(phone.analysisClient.requests).toEqual([]);
  });
});

describe('failing', () => {
  test.each([
    ['failure', 'model_unavailable'],
    ['garbage', 'invalid_response'],
  ] as const)(
    '%s from the service fails as %s and keeps the draft',
    async (cannedCase, errorCode) => {
      const phone = await openPhone();
      const draft = await phone.takePhoto();
      phone.analysisClient.answerWith(cannedCase);
      await phone.dispatch(submitAnalysis(draft.id));
      expect(phone.analysis(draft.id)).toEqual({
        ...draft,
        status: 'failed',
        errorCode,
      });
    },
  );

  test('a retry completes the same analysis', async () => {
    const phone = await openPhone();
    phone.analysisClient.answerWith('failure');
    const {id} = await phone.analyze();
    phone.analysisClient.answerWith('stove');
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysis(id)).toMatchObject({
      status: 'complete',
      errorCode: null,
    });
  });

  test('an analysis that was pending when the app closed opens as interrupted', async () => {
    const {phone, draft} = await phoneWaitingForAnswer();
    await jest.advanceTimersByTimeAsync(1000);
    const reopened = await restart(phone);
    expect(reopened.analysis(draft.id)).toEqual({
      ...draft,
      status: 'failed',
      errorCode: 'interrupted',
    });
  });
});

describe('the deadline', () => {
  test('an analysis times out at 30 seconds, and not before', async () => {
    const {phone, draft} = await phoneWaitingForAnswer();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(phone.analysis(draft.id)?.status).toBe('pending');
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.analysis(draft.id)?.errorCode).toBe('timeout');
  });

  test('a timeout aborts the request', async () => {
    const {answer} = await phoneWaitingForAnswer();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(answer.aborted).toBe(true);
  });

  test.each([
    [31, 'failed'],
    [10, 'pending'],
  ])(
    'after %d seconds in the background, with timers stopped, it is %s',
    async (seconds, status) => {
      const {phone, draft} = await phoneWaitingForAnswer();
      phone.inForeground.set(false);
      jest.setSystemTime(Date.now() + seconds * 1000);
      phone.inForeground.set(true);
      expect(phone.analysis(draft.id)?.status).toBe(status);
    },
  );

  test('a result does not time out later', async () => {
    const phone = await openPhone();
    const {id} = await phone.analyze();
    await jest.advanceTimersByTimeAsync(60_000);
    phone.inForeground.set(true);
    expect(phone.analysis(id)?.status).toBe('complete');
  });

  test('a second try gets its own 30 seconds', async () => {
    const {phone, draft} = await phoneWaitingForAnswer();
    await jest.advanceTimersByTimeAsync(20_000);
    phone.dispatch(cancelAnalysis(draft.id));
    phone.holdAnswer();
    phone.dispatch(submitAnalysis(draft.id));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(phone.analysis(draft.id)?.status).toBe('pending');
  });
});

describe('stopping', () => {
  test('cancel aborts the request', async () => {
    const {phone, draft, answer} = await phoneWaitingForAnswer();
    phone.dispatch(cancelAnalysis(draft.id));
    expect(answer.aborted).toBe(true);
  });

  test('a canceled analysis is still a draft after a restart', async () => {
    const {phone, draft} = await phoneWaitingForAnswer();
    await jest.advanceTimersByTimeAsync(1000);
    phone.dispatch(cancelAnalysis(draft.id));
    await jest.advanceTimersByTimeAsync(1000);
    const reopened = await restart(phone);
    expect(reopened.analysis(draft.id)).toEqual(draft);
  });

  test('an answer after cancel is ignored', async () => {
    const {phone, draft, answerArrives} = await phoneWaitingForAnswer();
    phone.dispatch(cancelAnalysis(draft.id));
    await answerArrives();
    expect(phone.analysis(draft.id)).toEqual(draft);
  });

  test('an answer after the timeout is ignored', async () => {
    const {phone, draft, answerArrives} = await phoneWaitingForAnswer();
    await jest.advanceTimersByTimeAsync(35_000);
    await answerArrives();
    expect(phone.analysis(draft.id)?.errorCode).toBe('timeout');
  });

  test.each([
    ['a discard', discardAnalysis],
    ['Delete all', deleteAllData],
  ])('an answer after %s brings nothing back', async (_name, remove) => {
    const {phone, draft, answerArrives} = await phoneWaitingForAnswer();
    await phone.dispatch(remove(draft.id));
    await answerArrives();
    expect(phone.analysis(draft.id)).toBeUndefined();
    expect(phone.storage.rows.size).toBe(0);
  });
});
