import { fireEvent, screen } from '@testing-library/react-native';
import { setOnline } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '@toran/dev/testing/userActions';
import { DAY_MS } from '@toran/domain/time';

async function openVoteScreen() {
  const { createOpenProposal } = await loadFixtures('family');
  const scenario = await createOpenProposal(backend, { voterCount: 2 });
  await renderApp({ account: scenario.voters[0] });
  await pressButton('Give your opinion');
  await screen.findByText('Anjali would like your opinion');
  return scenario;
}

test('acceptance check 7: an 8-day-old code shows "Invite expired" and creates no membership', async () => {
  const { backdateInvite, createFamily } = await loadFixtures('family');
  const { code, groupId } = await createFamily(backend);
  await backdateInvite(backend, code, 8 * DAY_MS);
  await renderApp({ account: await backend.createRelative() });
  await pressButton('I have a family invite');

  fireEvent.changeText(await screen.findByLabelText('Invite code'), code.toLowerCase());
  await pressButton('Continue');

  expect(await screen.findByText(/^Invite expired/)).toBeOnTheScreen();
  expect((await backend.getDocument(`familyGroups/${groupId}`)).members).toEqual({});
});

test('a preset comment is stored as its key', async () => {
  const { voters, proposalId } = await openVoteScreen();

  await pressButton('Add a comment (optional)');
  await pressControl('checkbox', 'I’d like to know more');
  await pressButton('Done');
  await pressButton('Approve');

  await screen.findByRole('button', { name: 'Change my vote' });
  const { votes } = await backend.getDocument(`proposals/${proposalId}`);
  expect(votes[voters[0].userId]).toMatchObject({
    value: 'approve',
    presetKey: 'knowMore',
    comment: '',
  });
});

test('a comment over the limit shows its error on the vote screen', async () => {
  await openVoteScreen();
  await pressButton('Add a comment (optional)');
  await typeText('Or write your own', 'a'.repeat(301));
  await pressButton('Done');

  await pressButton('Approve');

  expect(await screen.findByText('Keep this to 300 characters or fewer.')).toBeOnTheScreen();
});

test('an offline vote says "You’re offline" and is not sent after reconnecting', async () => {
  const { voters, proposalId } = await openVoteScreen();
  await setOnline(false);

  await pressButton('Approve');
  await screen.findByText('You’re offline. Connect and try again.');
  await setOnline(true);

  // A change that the screen receives proves that the app has reconnected.
  await backend.db.doc(`proposals/${proposalId}`).update({ note: 'Back online' });
  await screen.findByText('“Back online”');
  const { votes } = await backend.getDocument(`proposals/${proposalId}`);
  expect(votes[voters[0].userId]).toBeUndefined();
});

test('the open screen loses the card when the candidate pauses', async () => {
  const { candidate } = await openVoteScreen();

  await backend.updateMember(candidate, { isPaused: true });

  await screen.findByText('This person’s profile can’t be shown any more.');
  expect(screen.queryByText(/Rohan/)).toBeNull();
});

test('the open screen loses the proposal when the voter is removed', async () => {
  const { seeker, voters, groupId } = await openVoteScreen();

  await backend.callOperation(seeker, 'removeFamilyMember', { groupId, userId: voters[0].userId });

  await screen.findByRole('button', { name: 'Back to Family' });
  expect(screen.queryByText(/Rohan/)).toBeNull();
});
