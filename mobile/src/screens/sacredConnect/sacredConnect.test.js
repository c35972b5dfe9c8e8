import { fireEvent, screen } from '@testing-library/react-native';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressEnabledButton } from '@toran/dev/testing/userActions';

async function openSacredConnect(account) {
  await renderApp({ account });
  fireEvent.press(await screen.findByRole('tab', { name: /Places/ }));
  await pressEnabledButton(/Sacred Connect/);
}

test('acceptance check 9: photos stay blurred until both reveal, and then a match appears', async () => {
  const { introduceMembers, respondToCard } = await loadFixtures('sacredConnect');
  const [account, peer] = await Promise.all([
    backend.createMember(),
    backend.createMember({ firstName: 'Rohan' }),
  ]);
  await introduceMembers(backend, [account, peer]);
  await respondToCard(backend, peer, 'connect');
  await openSacredConnect(account);
  await pressEnabledButton('Connect');

  await pressEnabledButton('Reveal');

  await screen.findByText('You’re ready to reveal');
  expect(screen.getByRole('img', { name: 'Blurred photo' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Rohan/)).toBeNull();

  await respondToCard(backend, peer, 'reveal');

  expect(await screen.findByRole('img', { name: /Rohan/ })).toBeOnTheScreen();
  await pressEnabledButton('See your match');
  expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
});

test('a card that becomes mutual does not replace the card that is being read', async () => {
  const { createSacredPair, introduceMembers, respondToCard } = await loadFixtures('sacredConnect');
  const { viewer, peer } = await createSacredPair(backend);
  await respondToCard(backend, viewer, 'connect');
  await introduceMembers(backend, [viewer, await backend.createMember()]);
  await openSacredConnect(viewer);
  await screen.findByRole('button', { name: 'Connect' });

  await respondToCard(backend, peer, 'connect');

  await screen.findByText('You both chose to connect');
  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});
