import {screen} from '@testing-library/react-native';
import {articles} from '../../../assets/guides';
import {press, renderApp, user} from '../../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await press('Guides', 'tab');
});

async function search(query: string) {
  await user.type(screen.getByLabelText('Search the guides'), query);
}

test('the guides are listed in three sections', () => {
  for (const name of ['Preparation', 'Techniques', 'Safety']) {
    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  }
});

test('every guide is listed', () => {
  for (const {title} of Object.values(articles)) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test('typing leaves out the guides that do not match', async () => {
  await search('creos');
  expect(screen.getByText('Chimney fires and creosote')).toBeOnTheScreen();
  expect(screen.queryByText('Teepee')).not.toBeOnTheScreen();
});

test('a body match shows its passage', async () => {
  await search('tarp');
  expect(screen.getByRole('button', {name: /Storing wood/})).toHaveTextContent(
    /A tarp that reaches the ground/,
  );
});

test('a search with no match says so', async () => {
  await search('xylophone');
  expect(screen.getByText(/No guide matches that/)).toBeOnTheScreen();
});

test('"Show all guides" clears a search with no match', async () => {
  await search('xylophone');
  await press('Show all guides');
  expect(screen.getByRole('heading', {name: 'Safety'})).toBeOnTheScreen();
});
