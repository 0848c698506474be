import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {toRows} from '../../dev/samples/toRows';
import type {Mode} from '../../models/enums';
import type {EntryFields, LoggedFire} from '../../models/logEntry';
import {openStore} from '../../store';
import {selectAnalysis, selectDraft, selectFire} from '../../store/selectors';
import {addDraftPhoto, saveEntry, submitAnalysis} from '../../store/workflows';

export const SHOT = 'file:///tmp/shot.jpg';

export const entryFields: EntryFields = {
  title: 'Cold morning stove',
  notes: '',
  rating: 4,
  outcome: 'lit_first_try',
  photoUris: [],
  lat: null,
  lng: null,
  placeLabel: 'Cabin',
};

/** A phone that holds what this one has on disk right now, and nothing of its memory. */
export function copyOfDisk({storage, photoFiles}: FakeServices) {
  const copy = createFakeServices();
  storage.rows.forEach((row, key) => copy.storage.rows.set(key, row));
  photoFiles.files.forEach((uri, name) => copy.photoFiles.files.set(name, uri));
  return copy;
}

export async function servicesWith(fires: LoggedFire[]) {
  const services = createFakeServices();
  await services.storage.setMany(toRows(fires));
  for (const {entry, analysis} of fires) {
    for (const name of [...entry.photoUris, ...analysis.photoUris]) {
      services.photoFiles.files.set(name, SHOT);
    }
  }
  return services;
}

/** An open store with its fakes, and shortcuts through the usual workflows. */
export async function openPhone(services = createFakeServices()) {
  const {dispatch, getState: state} = await openStore(services);

  async function takePhoto(mode: Mode = 'setup') {
    await dispatch(addDraftPhoto(mode, SHOT));
    return selectDraft(state(), mode)!;
  }

  async function analyze(mode: Mode = 'setup') {
    const {id} = await takePhoto(mode);
    await dispatch(submitAnalysis(id));
    return selectAnalysis(state(), id)!;
  }

  async function logFire(fields: Partial<EntryFields> = {}) {
    const {id, photoUris} = await analyze();
    const entryId = await dispatch(
      saveEntry(id, {...entryFields, photoUris, ...fields}),
    );
    return selectFire(state(), entryId)!;
  }

  /** Holds back the next answer, which arrives on `release` even if its request was aborted. */
  function holdAnswer() {
    const {analysisClient} = services;
    const answer = analysisClient.analyze;
    const held = {aborted: false, release: () => {}};
    analysisClient.analyze = async (request, photoUris, signal) => {
      analysisClient.analyze = answer;
      signal.addEventListener('abort', () => (held.aborted = true));
      await new Promise<void>(resolve => (held.release = resolve));
      return answer(request, photoUris, new AbortController().signal);
    };
    return held;
  }

  return {
    ...services,
    dispatch,
    state,
    takePhoto,
    analyze,
    logFire,
    holdAnswer,
    analysis: (id: string) => selectAnalysis(state(), id),
    photoNames: () => [...services.photoFiles.files.keys()],
  };
}

export function restart(phone: FakeServices) {
  return openPhone(copyOfDisk(phone));
}
