import type {Label} from '../../dev/evaluation/labels';
import {describeTrial, summaryRows} from '../../dev/evaluation/report';
import {score} from '../../dev/evaluation/scores';
import type {Trial} from '../../dev/evaluation/trials';
import {analysisRequestSchema} from '../../models/request';
import {advise, type Observation} from '../../playbook';
import {stove} from '../server/support';
import {stoveLabel} from './stoveLabel';

const request = analysisRequestSchema.parse({mode: 'setup'});
const gas = {subject: 'gas_or_electric', setupType: 'unknown'} as const;
const noHearth = {subject: 'no_hearth', setupType: 'unknown'} as const;

function trial(label: Partial<Label>, seen: Partial<Observation>): Trial {
  return {
    label: {...stoveLabel, ...label},
    advice: advise({...stove, ...seen}, request),
    milliseconds: 1000,
  };
}

function failed(label: Partial<Label>): Trial {
  return {...trial(label, {}), advice: undefined, failure: 'model_timeout'};
}

test('a setup agrees with its label or an accepted alternative', () => {
  const {setupAgrees} = score([
    trial({}, {}),
    trial({alsoAcceptable: ['insert']}, {setupType: 'insert'}),
    trial({}, {setupType: 'fire_pit'}),
  ]);

  expect(setupAgrees).toEqual({count: 2, of: 3});
});

test('a wood fire taken for gas does not pass as an unknown setup', () => {
  const {setupAgrees} = score([trial({alsoAcceptable: ['unknown']}, gas)]);

  expect(setupAgrees).toEqual({count: 0, of: 1});
});

test('fuels agree in any order, with none missing and none added', () => {
  const {fuelsAgree} = score([
    trial({}, {fuels: ['kindling', 'logs']}),
    trial({}, {fuels: ['logs']}),
    trial({}, {fuels: ['logs', 'kindling', 'coal']}),
  ]);

  expect(fuelsAgree).toEqual({count: 1, of: 3});
});

test('gas and no-hearth photos are each scored among their own kind', () => {
  expect(
    score([trial(gas, gas), trial(gas, {}), trial(noHearth, noHearth)]),
  ).toMatchObject({
    gasCaught: {count: 1, of: 2},
    noHearthCaught: {count: 1, of: 1},
    setupAgrees: {of: 0},
  });
});

test('a labelled hazard is missed when the photo gets no flag', () => {
  const label = {hazards: ['door open']};

  const {hazardsMissed} = score([
    trial(label, {}),
    trial(label, {
      fire: 'burning',
      hazards: [{code: 'door_open', certainty: 'clear', seen: ''}],
    }),
  ]);

  expect(hazardsMissed).toEqual({count: 1, of: 2});
});

test('the flag for a gas fire does not hide a missed hazard', () => {
  const {hazardsMissed} = score([trial({...gas, hazards: ['stockings']}, gas)]);

  expect(hazardsMissed).toEqual({count: 1, of: 1});
});

test('a red banner is needless on a harmless photo, but not on a gas fire', () => {
  const {needlessBanners} = score([
    trial({}, {}),
    trial({}, gas),
    trial(gas, gas),
  ]);

  expect(needlessBanners).toEqual({count: 1, of: 2});
});

test('a failed analysis counts against the model', () => {
  expect(score([failed({hazards: ['door open']})])).toMatchObject({
    failures: {count: 1, of: 1},
    setupAgrees: {count: 0, of: 1},
    hazardsMissed: {count: 1, of: 1},
  });
});

test('a progress line gives the tokens, which show an answer that was cut off', () => {
  expect(
    describeTrial({...failed({}), failure: 'model_invalid', outputTokens: 500}),
  ).toBe(
    'stove.jpg: labelled freestanding_stove, failed with model_invalid in 1.0 s and 500 tokens',
  );
});

test('tokens are averaged over the answers that reported them', () => {
  const trials = [80, 100, undefined].map(outputTokens => ({
    ...trial({}, {}),
    outputTokens,
  }));

  expect(summaryRows(trials)).toContainEqual([
    'Output tokens',
    '90 on average, 100 at most',
  ]);
});

test('times are given as median and p95', () => {
  const trials = Array.from({length: 20}, (_, index) => ({
    ...trial({}, {}),
    milliseconds: 2000 - index * 100,
  }));

  expect(summaryRows(trials)).toContainEqual([
    'Time',
    'median 1000 ms, p95 1900 ms',
  ]);
});
