import {createFakeServices} from '../../dev/fakes';
import {
  selectDraft,
  selectFires,
  selectSettings,
  selectUnreadableCount,
  selectUnsavedResult,
} from '../../store/selectors';
// Never edit the fixture: it stands for the records on phones that ran format 1.
import rows from './fixtures/format-1.json';
import {openPhone} from './phone';

async function openFormat1() {
  const services = createFakeServices();
  for (const [key, row] of Object.entries(rows)) {
    services.storage.rows.set(key, JSON.stringify(row));
  }
  return (await openPhone(services)).state();
}

describe('from format 1', () => {
  test('every row is readable', async () => {
    expect(selectUnreadableCount(await openFormat1())).toBe(0);
  });

  test('a saved fire opens whole', async () => {
    expect(selectFires(await openFormat1())).toEqual([
      {
        entry: rows['0b9c6f0e-3a52-4c57-9d0a-6f1e2b7c8d41:entry'].record,
        analysis: rows['0b9c6f0e-3a52-4c57-9d0a-6f1e2b7c8d41:analysis'].record,
      },
    ]);
  });

  test('an unsaved result opens whole', async () => {
    expect(selectUnsavedResult(await openFormat1(), 'setup')).toEqual(
      rows['5e2f8a31-7c94-4b60-b3d8-91a0c6e47f25:analysis'].record,
    );
  });

  test('a failed draft opens whole', async () => {
    expect(selectDraft(await openFormat1(), 'setup')).toEqual(
      rows['9a7b3c58-d1e6-42f9-a04c-58e3b2d716f0:analysis'].record,
    );
  });

  test('the settings open', async () => {
    expect(selectSettings(await openFormat1())).toEqual(rows.settings.record);
  });
});
