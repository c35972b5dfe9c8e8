import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setOnline, stallRequests } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressButton } from '@toran/dev/testing/userActions';

import * as memberText from './memberText';

const ROHAN = { firstName: 'Rohan', zodiacSign: 'aries' };
let fixtures;

// The city filter keeps the members of other tests out of the list.
async function openDiscoverInOwnCity(account) {
  const app = await renderApp({ account });
  await pressButton('Filters');
  fireEvent.press(await screen.findByRole('switch', { name: /My city only/ }));
  await pressButton('Show people');
  await screen.findByRole('button', { name: 'Filters · 1' });
  return app;
}

async function waitUntilCached({ userId }, text) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`account:${userId}:queries`)).toContain(text)
  );
}

function scrollListTo(offset) {
  const [list] = screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' }).slice(-1);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

beforeAll(async () => {
  fixtures = (await loadFixtures('discovery')).createDiscoveryFixtures(backend);
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['none', 'Get verified'],
  ['pending', 'See my status'],
  ['rejected', 'See what to fix'],
])(
  'acceptance check 2: Send interest prompts a member with verification=%s and creates nothing',
  async (verification, actionLabel) => {
    const [viewer] = await fixtures.createCityMembers([{ verification }, ROHAN]);
    await openDiscoverInOwnCity(viewer);
    await pressButton(/^Rohan/);

    await pressButton('Send interest');

    expect(await screen.findByText(/Only verified members can send interest/)).toBeOnTheScreen();
    await pressButton(actionLabel);
    await waitFor(() => expect(screen.queryByText(/Only verified members can send/)).toBeNull());
    expect(await backend.listDocuments('interests', { fromUserId: viewer.userId })).toEqual([]);
  }
);

test('acceptance check 3: Hindu vegetarians, Leo and Aries, with no tags score 80', async () => {
  const [viewer] = await fixtures.createCityMembers([{ languages: ['gu'] }, ROHAN]);
  await openDiscoverInOwnCity(viewer);

  await pressButton(/^Rohan.*80% compatible$/);

  expect(await screen.findByText('Zodiac · both fire signs')).toBeOnTheScreen();
  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+\/25$/).map(score => score.props.children)).toEqual([
    '25/25',
    '15/25',
    '25/25',
    '15/25',
  ]);
});

test('the badge on a card explains what was checked', async () => {
  const [viewer] = await fixtures.createCityMembers([{}, ROHAN]);
  await openDiscoverInOwnCity(viewer);

  await pressButton('ID verified');

  expect(
    await screen.findByRole('heading', { name: 'What “ID verified” means' })
  ).toBeOnTheScreen();
});

test('shows the empty state when the filters exclude everyone', async () => {
  const [viewer] = await fixtures.createCityMembers([
    {},
    { ...ROHAN, birthDate: `${new Date().getFullYear() - 80}-01-01` },
  ]);
  await openDiscoverInOwnCity(viewer);
  await screen.findByRole('button', { name: /^Rohan/ });

  await pressButton('Filters · 1');
  fireEvent(await screen.findByRole('slider', { name: 'Oldest age' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await pressButton('Show people');

  expect(await screen.findByText('No one matches these filters yet')).toBeOnTheScreen();
});

test('after a restart with no network, shows the filters, the cards and a viewed profile', async () => {
  const [viewer] = await fixtures.createCityMembers([{}, { ...ROHAN, bio: 'Early riser.' }]);
  const app = await openDiscoverInOwnCity(viewer);
  await pressButton(/^Rohan/);
  await waitUntilCached(viewer, 'Early riser.');

  await setOnline(false);
  await app.restart();

  expect(await screen.findByRole('button', { name: 'Filters · 1' })).toBeOnTheScreen();
  await pressButton(/^Rohan/);
  expect(await screen.findByText('Early riser.')).toBeOnTheScreen();
});

test('after a restart, shows the cached cards before any request has a response', async () => {
  const [viewer] = await fixtures.createCityMembers([{}, ROHAN]);
  const app = await openDiscoverInOwnCity(viewer);
  await waitUntilCached(viewer, '"isMyCityOnly":true');
  const resumeRequests = stallRequests();

  await app.restart();

  await screen.findByRole('button', { name: /^Rohan/ }).finally(resumeRequests);
  expect(screen.getByRole('button', { name: 'Filters · 1' })).toBeOnTheScreen();
});

test('replaces a cached profile when the member has become unavailable', async () => {
  const [viewer, peer] = await fixtures.createCityMembers([{}, ROHAN]);
  await openDiscoverInOwnCity(viewer);
  await pressButton(/^Rohan/);
  await screen.findByText('About Rohan');
  await pressButton('Back');

  await fixtures.callWithPeer('blockMember', peer, viewer);
  await pressButton(/^Rohan/);

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

test('scrolling into the second page renders each card once', async () => {
  const peers = Array.from({ length: 24 }, () => ({ firstName: 'Peer' }));
  const [viewer] = await fixtures.createCityMembers([{}, ...peers, { ...ROHAN, diet: 'non_veg' }]);
  await openDiscoverInOwnCity(viewer);
  // A card calls this function exactly once per render.
  const describeMember = jest.spyOn(memberText, 'describeMember');
  await screen.findAllByRole('button', { name: /^Peer/ });

  for (const offset of [200, 400, 600]) scrollListTo(offset);
  await waitFor(() => {
    scrollListTo(1000);
    expect(screen.getByText(/^Rohan/)).toBeOnTheScreen();
  });

  const renderedIds = describeMember.mock.calls.map(([, member]) => member.userId);
  expect(new Set(renderedIds).size).toBe(25);
  expect(renderedIds).toHaveLength(25);
});
