import {press, wait} from './renderApp';

/** From Home to the result of a setup analysis. */
export async function analyzeSetup(...fuels: string[]) {
  await press('Analyze setup');
  await photographAndSend(fuels);
}

/** From Home to the result of a diagnosis. */
export async function diagnose(...symptoms: string[]) {
  await press('Diagnose a burning fire');
  await photographAndSend(symptoms);
}

/** Answers "Narrow it down", reading each question first. */
export async function reply(...replies: string[]) {
  for (const name of replies) {
    await wait(1000);
    await press(name);
  }
}

async function photographAndSend(chips: string[]) {
  for (const chip of chips) {
    await press(chip, 'checkbox');
  }
  await press('Take photo');
  await press('Analyze');
}
