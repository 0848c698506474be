import {readFields} from '../../server/fields';

function read(...pairs: [name: string, value: unknown][]) {
  return readFields(pairs.map(([name, value]) => ({name, value})));
}

const setup: [string, string] = ['mode', 'setup'];

test('every field is read from JSON, as the app sends it', () => {
  const request = {
    mode: 'diagnose',
    userFuels: ['logs', 'coal'],
    symptoms: ['smoldering'],
    userOverrideSetup: 'insert',
    hints: {fuels: ['kindling'], method: 'log_cabin'},
    units: 'imperial',
  };
  const fields = Object.entries(request).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  expect(readFields(fields)).toEqual(request);
});

test('only the mode is needed, and a bare word will do', () => {
  expect(read(setup)).toEqual({
    mode: 'setup',
    userFuels: [],
    symptoms: [],
    userOverrideSetup: null,
    hints: null,
    units: 'metric',
  });
});

test('stray spaces and capitals are forgiven', () => {
  expect(
    read(
      [' Mode', ' SETUP\n'],
      ['userfuels', '[ " Logs ", "COAL" ]'],
      ['userOverrideSetup', 'Fire pit'],
    ),
  ).toMatchObject({
    mode: 'setup',
    userFuels: ['logs', 'coal'],
    userOverrideSetup: 'fire_pit',
  });
});

test('a list may be sent one word at a time', () => {
  expect(
    read(setup, ['userFuels', 'logs'], ['userFuels', 'coal']).userFuels,
  ).toEqual(['logs', 'coal']);
});

test('a part that came as application/json is read like the others', () => {
  expect(read(setup, ['userFuels', ['Logs']]).userFuels).toEqual(['logs']);
});

test.each(['', ' ', 'null'])('the value "%s" counts as left out', value => {
  expect(read(setup, ['symptoms', value]).symptoms).toEqual([]);
});

test('a missing mode is named', () => {
  expect(() => read(['units', 'metric'])).toThrow('The mode field is missing.');
});

test('a wrong value is answered with the allowed ones', () => {
  expect(() => read(['mode', 'roast'])).toThrow(/mode.*"setup"\|"diagnose"/);
});

test('broken JSON names its field', () => {
  expect(() => read(setup, ['hints', '{"fuels":['])).toThrow(
    'The hints field is wrong.',
  );
});

test('a misspelled name is refused rather than ignored', () => {
  expect(() => read(setup, ['symptom', 'smoke_into_room'])).toThrow(
    'There is no text field “symptom”.',
  );
});

test('two modes are refused', () => {
  expect(() => read(setup, ['mode', 'diagnose'])).toThrow('sent twice');
});

test('free text inside the hints goes no further', () => {
  expect(
    read(setup, ['hints', '{"method":"teepee","note":"my own words"}']).hints,
  ).toEqual({fuels: [], method: 'teepee'});
});
