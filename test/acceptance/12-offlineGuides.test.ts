import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes';
import {press, renderApp, user} from '../support/renderApp';

test('offline, a search for "damper" finds articles that open in full', async () => {
  const services = createFakeServices();
  services.online.set(false);
  await renderApp(services);

  await press('Guides', 'tab');
  await user.type(screen.getByLabelText('Search the guides'), 'damper');
  expect(screen.getByText('Curing a smoky fireplace')).toBeOnTheScreen();
  expect(screen.queryByText('Storing wood')).not.toBeOnTheScreen();
  await press(/Find your damper and vents/);

  expect(screen.getByText(/The damper lets smoke out/)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {name: /The damper is in the pipe/}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/the gaps between the logs are its air control/),
  ).toBeOnTheScreen();
});
