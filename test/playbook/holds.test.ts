import {
  analyze,
  clear,
  diagnose,
  interview,
  possible,
  receive,
} from './examples';

describe('the steps', () => {
  test('start with not lighting when there is a high flag and no fire yet', () => {
    const {steps} = analyze({hazards: [clear('items_close')]});
    expect(steps[0]).toBe(
      'Light nothing until every red warning is dealt with.',
    );
  });

  test('hold back the next fire after a fault that ends this one', () => {
    const {steps} = analyze({
      fire: 'burning',
      hazards: [clear('pipe_damaged')],
    });
    expect(steps[0]).toMatch(/^Light nothing until/);
  });

  test.each([
    clear('disused'),
    clear('tar'),
    clear('worn_gasket'),
    possible('flue_blocked'),
  ])(
    'wait on a medium flag such as $code, which must be settled before any fire',
    hazard => {
      expect(analyze({hazards: [hazard]}).steps[0]).toBe(
        'Light nothing until every warning is dealt with.',
      );
    },
  );

  test('do not wait on a medium flag that a fire can go ahead with', () => {
    expect(analyze({hazards: [clear('fuel_close')]}).steps).toEqual(
      analyze().steps,
    );
  });

  test('put a high flag, possible gas and coal all in step 1', () => {
    const {steps} = analyze({
      fuels: ['coal'],
      hazards: [clear('cracked'), possible('maybe_gas')],
    });
    expect(steps[0]).toMatch(/red warning.*rating plate.*takes coal/);
  });

  test('of any open fireplace start with a look for gas', () => {
    expect(analyze({setupType: 'open_fireplace'}).steps[0]).toMatch(
      /gas logs or a gas burner.*stop/,
    );
  });
});

describe('the fixes', () => {
  const cracked = diagnose('insert', ['smoldering'], {
    hazards: [clear('cracked')],
  });

  test('do not revive a fire that a high flag says to end', () => {
    expect(cracked.fixes[0]).toMatch(/^End this fire/);
  });

  test('found by the questions do not revive it either', () => {
    expect(interview(cracked, {lone_log: 'yes'}).fixes).toMatch(
      /^End this fire/,
    );
  });

  test('do not relight a fire beside a fuel can', () => {
    const {fixes} = diagnose('fire_pit', ['wont_catch'], {
      fire: 'unlit',
      hazards: [clear('liquid_fuel')],
    });
    expect(fixes[0]).toMatch(/^Light nothing until/);
  });

  test('put no wood on what could be a gas fire', () => {
    const {fixes} = diagnose('open_fireplace', ['smoldering'], {
      hazards: [possible('maybe_gas')],
    });
    expect(fixes[0]).toMatch(/^Add no fuel until.*rules out a gas fire/);
  });

  test('of a service that ignores its own flag are replaced', () => {
    const {fixes} = receive(
      {
        diagnosis: 'Too few logs',
        fixes: ['Add two logs.'],
        safetyFlags: [{code: 'cracked', severity: 'high'}],
      },
      {mode: 'diagnose', symptoms: ['smoldering']},
    );
    expect(fixes[0]).toMatch(/^End this fire/);
  });
});
