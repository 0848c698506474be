import {screen} from '@testing-library/react-native';
import type {LoggedFire} from '../../models/logEntry';
import {servicesWith} from '../store/phone';
import {analyzeSetup} from './analyze';
import {press, renderApp, user} from './renderApp';

export async function openLog(...fires: LoggedFire[]) {
  const services = await renderApp(await servicesWith(fires));
  await press('Log', 'tab');
  return services;
}

/** Opens the first of the fires. */
export async function openEntry(...fires: LoggedFire[]) {
  const services = await openLog(...fires);
  await press(new RegExp(fires[0].entry.title));
  return services;
}

/** From Home to the form for a new entry. */
export async function openNewEntry() {
  await analyzeSetup();
  await press('Save to log');
}

export async function fillIn(label: string, text: string) {
  await user.paste(screen.getByLabelText(label), text);
}

/** The titles on screen, of those given, from the top down. */
export function shownOf(...titles: string[]) {
  return screen
    .queryAllByText(new RegExp(`^(${titles.join('|')})$`))
    .map(text => text.props.children);
}
