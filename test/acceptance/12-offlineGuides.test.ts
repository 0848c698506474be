import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes';
import {shownOf} from '../support/log';
import {press, renderApp, user} from '../support/renderApp';

beforeEach(async () => {
  const services = createFakeServices();
  services.online.set(false);
  await renderApp(services);
  await press('Guides', 'tab');
  await user.type(screen.getByLabelText('Search the guides'), 'damper');
});

test('offline, a search for "damper" leaves the articles that mention it', () => {
  expect(shownOf('Curing a smoky fireplace', 'Storing wood')).toEqual([
    'Curing a smoky fireplace',
  ]);
});

test('offline, a match opens from its first line to its last', async () => {
  await press(/Find your damper and vents/);
  expect(screen.root).toHaveTextContent(
    /The damper lets smoke out.*the gaps between the logs are its air control/,
  );
});
