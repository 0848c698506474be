import {createFakeServices} from '../../dev/fakes';
import {
  analysisKey,
  entryKey,
  FORMAT_VERSION,
  SETTINGS_KEY,
} from '../../store/persistence/rows';
import {
  selectFires,
  selectSettings,
  selectUnreadableCount,
} from '../../store/selectors';
import {submitAnalysis} from '../../store/workflows';
import {copyOfDisk, openPhone, restart} from './phone';

jest.useFakeTimers();

async function closedPhoneWithTwoFires() {
  const phone = await openPhone();
  const first = await phone.logFire();
  jest.advanceTimersByTime(1000);
  const second = await phone.logFire();
  return {services: copyOfDisk(phone), first, second};
}

describe('loading', () => {
  test('folders are kept out of backup before storage is read', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.photoFiles, 'prepare')
      .mockRejectedValue(new Error('I/O'));
    const read = jest.spyOn(services.storage, 'getAllKeys');
    await expect(openPhone(services)).rejects.toThrow('I/O');
    expect(read).not.toHaveBeenCalled();
  });

  test('opening a log writes nothing', async () => {
    const {services} = await closedPhoneWithTwoFires();
    const write = jest.spyOn(services.storage, 'setMany');
    await openPhone(services);
    await jest.runAllTimersAsync();
    expect(write).not.toHaveBeenCalled();
  });

  test.each(['getAllKeys', 'getMany'] as const)(
    'after %s fails, a second try finds the whole log and its photos',
    async read => {
      const {services, first, second} = await closedPhoneWithTwoFires();
      jest
        .spyOn(services.storage, read)
        .mockRejectedValueOnce(new Error('I/O'));
      await expect(openPhone(services)).rejects.toThrow('I/O');
      await jest.runAllTimersAsync();
      const phone = await openPhone(services);
      expect(selectFires(phone.state())).toEqual([second, first]);
      expect(phone.photoNames()).toHaveLength(2);
    },
  );

  test('a load that takes a minute still gives the whole log', async () => {
    const {services, first, second} = await closedPhoneWithTwoFires();
    const {getMany} = services.storage;
    services.storage.getMany = async keys => {
      await new Promise(resolve => setTimeout(resolve, 60_000));
      return getMany(keys);
    };
    const opening = openPhone(services);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(selectFires((await opening).state())).toEqual([second, first]);
  });

  test('records from a newer release are refused and left as they are', async () => {
    const {services} = await closedPhoneWithTwoFires();
    services.storage.rows.set(
      'a-new-kind-of-row',
      JSON.stringify({version: FORMAT_VERSION + 1}),
    );
    const before = new Map(services.storage.rows);
    await expect(openPhone(services)).rejects.toThrow('newer release');
    await jest.runAllTimersAsync();
    expect(services.storage.rows).toEqual(before);
  });
});

describe.each([
  ['an entry that is cut short', entryKey, '{"version":1,"rec'],
  ['an entry of the wrong shape', entryKey, '{"version":1,"record":{"id":7}}'],
  ['an analysis that is cut short', analysisKey, '{"version":1,"rec'],
  ['an analysis of the wrong shape', analysisKey, 'null'],
])('%s', (_damage, keyOf, row) => {
  async function openDamaged() {
    const {services, first, second} = await closedPhoneWithTwoFires();
    services.storage.rows.set(keyOf(first.analysis.id), row);
    const rowsBefore = Object.fromEntries(services.storage.rows);
    return {
      phone: await openPhone(services),
      damaged: first,
      sound: second,
      rowsBefore,
    };
  }

  test('costs only that fire', async () => {
    const {phone, sound} = await openDamaged();
    expect(selectFires(phone.state())).toEqual([sound]);
  });

  test('is reported once', async () => {
    const {phone} = await openDamaged();
    expect(selectUnreadableCount(phone.state())).toBe(1);
  });

  test('keeps its rows and photos while the app is used', async () => {
    const {phone, damaged, rowsBefore} = await openDamaged();
    await phone.logFire();
    const reopened = await restart(phone);
    expect(Object.fromEntries(reopened.storage.rows)).toMatchObject(rowsBefore);
    expect(reopened.photoNames()).toContain(damaged.entry.photoUris[0]);
  });
});

test('an entry whose analysis is gone is reported', async () => {
  const {services, first} = await closedPhoneWithTwoFires();
  services.storage.rows.delete(analysisKey(first.analysis.id));
  const phone = await openPhone(services);
  expect(selectUnreadableCount(phone.state())).toBe(1);
});

test('damaged settings fall back to the defaults', async () => {
  const services = createFakeServices();
  services.storage.rows.set(SETTINGS_KEY, '{"vers');
  const phone = await openPhone(services);
  expect(selectSettings(phone.state())).toEqual({
    units: 'metric',
    defaultLocation: false,
  });
});

describe('files at launch', () => {
  test('temporary files are cleared', async () => {
    const services = createFakeServices();
    services.photoFiles.temporary.add('file:///tmp/left-by-picker.jpg');
    await openPhone(services);
    expect(services.photoFiles.temporary.size).toBe(0);
  });

  test('only the photos that no record uses are swept', async () => {
    const {services} = await closedPhoneWithTwoFires();
    services.photoFiles.files.set('spare.jpg', 'file:///tmp/spare.jpg');
    const phone = await openPhone(services);
    expect(phone.photoNames()).toEqual(['photo-1.jpg', 'photo-2.jpg']);
  });

  test.each(['list', 'clearTemporary'] as const)(
    'the log opens even if %s fails',
    async step => {
      const {services} = await closedPhoneWithTwoFires();
      jest.spyOn(services.photoFiles, step).mockRejectedValue(new Error('I/O'));
      const phone = await openPhone(services);
      expect(selectFires(phone.state())).toHaveLength(2);
    },
  );

  test('a fire whose photo file is missing stays in the log', async () => {
    const {services, first, second} = await closedPhoneWithTwoFires();
    services.photoFiles.files.clear();
    const phone = await openPhone(services);
    expect(selectFires(phone.state())).toEqual([second, first]);
  });

  test('no row holds the path of the documents folder', async () => {
    const {services} = await closedPhoneWithTwoFires();
    const stored = [...services.storage.rows.values()].join();
    expect(stored).toContain('"photo-1.jpg"');
    expect(stored).not.toContain('file://');
  });

  test('after the documents folder moves, photos are sent from its new path', async () => {
    const before = await openPhone();
    const {id} = await before.takePhoto();
    const services = copyOfDisk(before);
    services.photoFiles.uriOf = name => `file:///moved/${name}`;
    const phone = await openPhone(services);
    await phone.dispatch(submitAnalysis(id));
    expect(phone.analysisClient.requests[0]?.photoUris).toEqual([
      'file:///moved/photo-1.jpg',
    ]);
  });
});
