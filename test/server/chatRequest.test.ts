import * as enums from '../../models/enums';
import {analysisRequestSchema} from '../../models/request';
import {observableCauses, observableHazards} from '../../playbook';
import {buildChatRequest} from '../../server/vision/chatRequest';
import {describeRequest, instructionsFor} from '../../server/vision/prompt';

/** The request as it goes over the wire. */
function sent({mode = 'setup', extraFields = {}} = {}) {
  const chat = buildChatRequest(
    [Buffer.from('one'), Buffer.from('two')],
    analysisRequestSchema.parse({mode}),
    {baseUrl: '', model: 'vision', extraFields},
  );
  return JSON.parse(JSON.stringify(chat));
}

function schemaFor(mode: enums.Mode) {
  return sent({mode}).response_format.json_schema.schema;
}

function schemasIn(schema) {
  const inner = schema.items ? [schema.items] : schema.properties;
  return [schema, ...Object.values(inner ?? {}).flatMap(schemasIn)];
}

describe('the request', () => {
  test('holds each photo, in order', () => {
    const [first, second] = sent().messages[1].content;

    expect(first.image_url.url).toBe(`data:image/jpeg;base64,${btoa('one')}`);
    expect(second.image_url.url).toBe(`data:image/jpeg;base64,${btoa('two')}`);
  });

  test('carries the operator’s extra fields', () => {
    const extraFields = {reasoning_effort: 'none', max_completion_tokens: 900};

    expect(sent({extraFields})).toMatchObject(extraFields);
  });

  test('asks not to be stored, whatever the extra fields say', () => {
    expect(sent({extraFields: {store: true}}).store).toBe(false);
  });
});

describe('the output schema', () => {
  const schemas = enums.modes.map(schemaFor).flatMap(schemasIn);

  test('uses only keywords that every provider takes', () => {
    expect([...new Set(schemas.flatMap(Object.keys))].sort()).toEqual([
      'additionalProperties',
      'enum',
      'items',
      'properties',
      'required',
      'type',
    ]);
  });

  test('asks for causes only when diagnosing', () => {
    expect(schemaFor('diagnose').required).toContain('causes');
    expect(schemaFor('setup').required).not.toContain('causes');
  });

  test('requires every field, as strict mode demands', () => {
    const objects = schemas.filter(({type}) => type === 'object');

    expect(objects.map(({required}) => required)).toEqual(
      objects.map(({properties}) => Object.keys(properties)),
    );
  });
});

describe('the prompt', () => {
  test.each(enums.modes)('defines every field and value in %s mode', mode => {
    const terms = [
      ...schemaFor(mode).required,
      ...enums.subjects,
      ...enums.setupTypes,
      ...enums.fuelTypes,
      ...enums.fireStates,
      ...enums.methods,
      ...observableHazards.map(({code}) => code),
    ];
    const prompt = instructionsFor(mode);

    expect(terms.filter(term => !prompt.includes(`${term}:`))).toEqual([]);
  });

  test('describes the causes only when diagnosing', () => {
    const described = (mode: enums.Mode) =>
      observableCauses.filter(({sign}) => instructionsFor(mode).includes(sign));

    expect(described('diagnose')).toEqual(observableCauses);
    expect(described('setup')).toEqual([]);
  });

  test.each([
    ['coal', {userFuels: ['coal']}],
    ['weak_draw', {symptoms: ['weak_draw']}],
    ['insert', {userOverrideSetup: 'insert'}],
    ['log_cabin', {hints: {method: 'log_cabin'}}],
    ['kindling', {hints: {fuels: ['kindling']}}],
  ])('passes on %s from %j', (word, fields) => {
    const request = analysisRequestSchema.parse({mode: 'diagnose', ...fields});

    expect(describeRequest(request)).toContain(word);
  });
});
