import {t} from 'i18next';
import type {FuelType} from '../../models/enums';

/** Fuels as one phrase, such as "Logs, kindling". */
export function fuelList(fuels: FuelType[]): string {
  if (fuels.length === 0) {
    return t('names.noFuel');
  }
  return fuels
    .map(fuel => t(`names.fuel.${fuel}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(', ');
}
