import {sampleFires} from '../../dev/samples';
import {entryKey} from '../../store/persistence/rows';
import {selectFires} from '../../store/selectors';
import {deleteAllData, saveEntry} from '../../store/workflows';
import {entryFields, openPhone, restart, servicesWith} from './phone';

/** Over 2 MB of notes alone, which Android could not read from one row. */
const fires = sampleFires(700).map(({entry, analysis}) => ({
  entry: {...entry, notes: 'Dry oak. '.repeat(400)},
  analysis,
}));

test('a 700-entry log survives a save and a restart under Android’s row limit', async () => {
  const phone = await openPhone(await servicesWith(fires));
  await phone.logFire();
  const reopened = await restart(phone);
  expect(selectFires(reopened.state())).toHaveLength(701);
  expect(selectFires(reopened.state())).toEqual(selectFires(phone.state()));
});

test('a save writes only its own row', async () => {
  const phone = await openPhone(await servicesWith(fires));
  const {id, photoUris} = await phone.analyze();
  const write = jest.spyOn(phone.storage, 'setMany');
  await phone.dispatch(saveEntry(id, {...entryFields, photoUris}));
  expect(write.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
    entryKey(id),
  ]);
});

test('rows are read 500 at a time', async () => {
  const services = await servicesWith(fires);
  const read = jest.spyOn(services.storage, 'getMany');
  await openPhone(services);
  expect(read.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 400]);
});

test('rows are removed 500 at a time', async () => {
  const phone = await openPhone(await servicesWith(fires));
  const remove = jest.spyOn(phone.storage, 'removeMany');
  await phone.dispatch(deleteAllData());
  expect(remove.mock.calls.map(([keys]) => keys.length)).toEqual([
    500, 500, 400,
  ]);
});
