import { fireEvent, screen } from '@testing-library/react-native';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressEnabledButton } from '@toran/dev/testing/userActions';

test('acceptance check 9: photos stay blurred until both reveal, and then a match appears', async () => {
  const { introduceMembers, respondToCard } = await loadFixtures('sacredConnect');
  const [account, peer] = await Promise.all([
    backend.createMember(),
    backend.createMember({ firstName: 'Rohan' }),
  ]);
  await introduceMembers(backend, [account, peer]);
  await respondToCard(backend, peer, 'connect');
  await renderApp({ account });
  fireEvent.press(await screen.findByRole('tab', { name: /Places/ }));
  await pressEnabledButton(/Sacred Connect/);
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
