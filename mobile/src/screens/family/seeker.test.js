import { fireEvent, screen } from '@testing-library/react-native';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressControl } from '@toran/dev/testing/userActions';

test('acceptance check 6: two approvals and one decline close the proposal as approved, 2–1', async () => {
  const { castVotes, createOpenProposal } = await loadFixtures('family');
  const scenario = await createOpenProposal(backend, { voterCount: 3 });
  await renderApp({ account: scenario.seeker });
  await pressControl('tab', /Family/);
  await pressControl('button', /Rohan/);

  await castVotes(backend, scenario, ['approve', 'approve', 'decline']);

  expect(await screen.findByText('Your family approves, 2–\u20601')).toBeOnTheScreen();
});

test('the seeker can send interest after the family declines, and sees a private marker', async () => {
  const { castVotes, createOpenProposal } = await loadFixtures('family');
  const scenario = await createOpenProposal(backend, { voterCount: 1 });
  await castVotes(backend, scenario, ['decline']);
  await renderApp({ account: scenario.seeker });
  await pressControl('tab', /Family/);
  await pressControl('button', /Declined 0–\u20601/);

  await pressControl('button', 'Send interest');
  await screen.findByText('Interest sent to Rohan');
  await pressControl('button', 'View full profile');

  expect(await screen.findByText('Family declined 0–\u20601')).toBeOnTheScreen();
});

test('proposing without a group creates one and keeps the candidate', async () => {
  const seeker = await backend.createMember();
  const candidate = await backend.createMember({ firstName: 'Rohan', gender: 'man' });
  await backend.callOperation(candidate, 'sendInterest', { userId: seeker.userId });
  await renderApp({ account: seeker });
  await pressControl('tab', /Interests/);
  await pressControl('button', /Ask family/);

  fireEvent.changeText(await screen.findByLabelText('Your note'), 'We met at work');
  await pressControl('button', 'Ask my family');

  await screen.findByRole('button', { name: 'Invite family' });
  expect(await backend.listDocuments('proposals', { ownerUserId: seeker.userId })).toMatchObject([
    { groupName: 'Anjali’s family', note: 'We met at work', status: 'open' },
  ]);
});

test('the shared message holds the link and the code', async () => {
  const { createFamily } = await loadFixtures('family');
  const { seeker, code } = await createFamily(backend);
  const app = await renderApp({ account: seeker });
  await pressControl('tab', /Family/);
  await pressControl('button', 'Invite');

  await pressControl('button', 'Share invite');

  const [{ message }] = app.services.shareService.shareText.mock.lastCall;
  expect(message).toContain(`/invite?code=${code}`);
  expect(message).toContain(`${code.slice(0, 4)} ${code.slice(4)}`);
});
