import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {articles} from '../../../assets/guides';
import {createFakeServices} from '../../../dev/fakes';
import type {Units} from '../../../models/enums';
import {guideIds, type GuideId} from '../../../models/guide';
import {textAsRead} from '../../../models/guideSearch';
import {press, renderApp, user} from '../../support/renderApp';

async function openArticle(id: GuideId, regionUnits: Units = 'metric') {
  await renderApp({...createFakeServices(), regionUnits});
  await press('Guides', 'tab');
  await user.press(screen.getByText(articles[id].title));
}

test.each(guideIds)('%s shows every line that search reads', async id => {
  await openArticle(id);
  const lines = textAsRead(articles[id].body, 'metric').trim().split(/\n+/);
  for (const line of lines) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
});

test('an article’s figures follow the units', async () => {
  await openArticle('clean-stove', 'imperial');
  expect(screen.getByText(/230–475 °F/)).toBeOnTheScreen();
});

test('an article’s diagram follows the units', async () => {
  await openArticle('clean-stove', 'imperial');
  expect(screen.getByRole('img', {name: /Under 230 °F/})).toBeOnTheScreen();
});

test('an article names its sources', async () => {
  await openArticle('dry-wood');
  expect(
    screen.getByText(/US Environmental Protection Agency/),
  ).toBeOnTheScreen();
});

test('an article carries the guidance line', async () => {
  await openArticle('teepee');
  expect(screen.getByText(/^Guidance only\./)).toBeOnTheScreen();
});

test('a link in the text opens that guide inside the app', async () => {
  await openArticle('top-down');
  await press('dry wood', 'link');
  expect(
    screen.getByRole('heading', {name: 'Is your wood dry enough?'}),
  ).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a related guide opens from its row', async () => {
  await openArticle('teepee');
  await press(/Log cabin/);
  expect(screen.getByRole('heading', {name: 'Log cabin'})).toBeOnTheScreen();
});

test('Back returns to the guide that a link was followed from', async () => {
  await openArticle('top-down');
  await press('dry wood', 'link');
  await press('Back');
  expect(screen.getByRole('heading', {name: 'Top-down'})).toBeOnTheScreen();
});
