import {useSyncExternalStore} from 'react';
import {z} from 'zod';
import {cannedCases} from '../fakes/analysisClient';
import {createSettable} from '../fakes/watched';
import {sceneIds} from '../scenes/catalog';

const offAtFirst = z.stringbool().catch(false);

/** Each switch is a key in localStorage, which the panel and the phone's frame share. */
const switchesSchema = z.object({
  scene: z.enum(sceneIds).catch('cold-stove'),
  answer: z.enum(['service', ...cannedCases]).catch('service'),
  offline: offAtFirst,
  cameraDenied: offAtFirst,
  noCamera: offAtFirst,
  locationDenied: offAtFirst,
  diskFull: offAtFirst,
});
type Switches = z.infer<typeof switchesSchema>;

function readSwitches(): Switches {
  return switchesSchema.parse({...localStorage});
}

export const switches = createSettable(readSwitches());
window.addEventListener('storage', () => switches.set(readSwitches()));

export function setSwitch<Name extends keyof Switches>(
  name: Name,
  value: Switches[Name],
): void {
  localStorage.setItem(name, String(value));
  switches.set(readSwitches());
}

export function useSwitches(): Switches {
  return useSyncExternalStore(switches.subscribe, switches.current);
}
