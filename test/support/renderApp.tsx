import {act, render, screen, userEvent} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {createFakeServices, type FakeServices} from '../../dev/fakes';

const phone = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

// A sheet looks up its scroll view's native tag, which Jest's ScrollView lacks.
Object.assign(ScrollView.prototype, {_nativeTag: 1});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export const user = userEvent.setup();

/** Lets time pass, and with it everything that the app was waiting for. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Launches the whole app on a phone made of stand-ins. */
export async function renderApp(services = createFakeServices()) {
  render(
    <SafeAreaProvider initialMetrics={phone}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await wait();
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp(services);
}

export async function press(name: string | RegExp, role = 'button') {
  await user.press(screen.getByRole(role, {name}));
  await wait();
}
