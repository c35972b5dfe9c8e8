import { screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressControl } from '@toran/dev/testing/userActions';

import { createApi } from '../../services/api';

let fixtures;

async function dismissMatchScreen() {
  await screen.findByText('It’s a match');
  await pressControl('button', 'Keep browsing');
}

beforeAll(async () => {
  fixtures = (await loadFixtures('discovery')).createDiscoveryFixtures(backend);
});

test('acceptance check 4: accepting an interest gives both members a conversation', async () => {
  const { sender, recipient } = await fixtures.createPendingInterest();
  await renderApp({ account: recipient });
  await pressControl('tab', /^Interests/);

  await pressControl('button', 'Accept');

  await dismissMatchScreen();
  await pressControl('tab', /^Chats/);
  expect(await screen.findByRole('button', { name: /Rohan/ })).toBeOnTheScreen();
  await renderApp({ account: sender });
  await dismissMatchScreen();
  await pressControl('tab', /^Chats/);
  expect(await screen.findByRole('button', { name: /Anjali/ })).toBeOnTheScreen();
});

test('a new interest appears in the open list and in the badge', async () => {
  const [sender, recipient] = await fixtures.createCityMembers([{ firstName: 'Rohan' }, {}]);
  await renderApp({ account: recipient });
  await pressControl('tab', /^Interests/);
  await screen.findByText('No interests waiting');

  await fixtures.callWithPeer('sendInterest', sender, recipient);

  expect(await screen.findByRole('button', { name: /^Rohan/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^Interests.*1/ })).toBeOnTheScreen();
});

test('declining removes the card after a confirmation', async () => {
  const { sender, recipient } = await fixtures.createPendingInterest();
  await renderApp({ account: recipient });
  await pressControl('tab', /^Interests/);

  await pressControl('button', 'Decline Rohan');
  await pressControl('button', 'Yes, decline');

  expect(await screen.findByText('No interests waiting')).toBeOnTheScreen();
  expect(await backend.listDocuments('interests', { fromUserId: sender.userId })).toMatchObject([
    { status: 'declined' },
  ]);
});

test('withdrawing while offline shows the cause in the sheet and keeps the interest', async () => {
  const { sender } = await fixtures.createPendingInterest();
  await renderApp({ account: sender });
  await pressControl('tab', /^Interests/);
  await pressControl('tab', 'Sent');
  await pressControl('button', 'Withdraw');

  await setOnline(false);
  await pressControl('button', 'Yes, withdraw');

  await waitFor(() => expect(screen.getAllByText(/You’re offline/)).toHaveLength(2));
  expect(await backend.listDocuments('interests', { fromUserId: sender.userId })).toHaveLength(1);
});

test('a match screen whose report was lost does not replay after a restart', async () => {
  const [member, peer] = await fixtures.createCityMembers([{}, {}]);
  const matchId = await backend.matchMembers(member, peer, { source: 'sacred', isSeen: false });
  let isReportLost = true;
  const app = await renderApp({
    account: member,
    services: ({ functions }) => ({
      api: {
        callOperation: (operation, input) =>
          operation === 'markMatchSeen' && isReportLost
            ? Promise.reject(new Error('markMatchSeen request was lost'))
            : createApi(functions).callOperation(operation, input),
      },
    }),
  });
  await dismissMatchScreen();

  isReportLost = false;
  await app.restart();

  await waitFor(async () =>
    expect((await backend.getDocument(`matches/${matchId}`)).unseenByIds).toEqual([peer.userId])
  );
  expect(screen.queryByRole('button', { name: 'Keep browsing' })).toBeNull();
});

test('a community-only member lands on My city and says hello', async () => {
  const [member, peer] = await fixtures.createCityMembers([{ intent: 'community' }, {}]);
  await renderApp({ account: member });

  await pressControl('button', 'Say hello');

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
  expect(await backend.listDocuments('interests', { toUserId: peer.userId })).toHaveLength(1);
});
