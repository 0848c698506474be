import {t} from 'i18next';
import {fuelsOnHand} from '../../models/analysis';
import type {LoggedFire} from '../../models/logEntry';
import {hasBurnAdvice} from '../../playbook';
import {fuelList} from './fuelList';

/** In the order in which an entry and a comparison show them. */
export const factNames = [
  'setup',
  'fuels',
  'method',
  'outcome',
  'damper',
  'airVents',
] as const;

/** A logged fire in words. */
export function fireFacts({
  entry,
  analysis,
}: LoggedFire): Record<(typeof factNames)[number], string> {
  const {setupType, method, damper, airVents} = analysis;
  const ifAdvised = (words: string): string =>
    hasBurnAdvice(analysis) ? words : t('entry.notAdvised');
  return {
    setup: t(`names.setup.${setupType}`),
    fuels: fuelList(fuelsOnHand(analysis)),
    method: ifAdvised(t(`names.method.${method}`)),
    outcome: entry.outcome
      ? t(`names.outcome.${entry.outcome}`)
      : t('entry.notRecorded'),
    damper: ifAdvised(t(`names.damper.${damper}`)),
    airVents: ifAdvised(t(`names.vents.${airVents}`)),
  };
}
