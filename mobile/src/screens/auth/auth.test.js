import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failRequests, setOnline } from '@toran/dev/testing/deviceState';
import { backend, readSignInCode, renderApp } from '@toran/dev/testing/renderApp';
import { pressButton, typeText } from '@toran/dev/testing/userActions';

async function requestEmailCode(email) {
  await pressButton('Continue with e-mail');
  await typeText('E-mail address', email);
  await pressButton('Send code');
}

async function submitPassword({ email, password }) {
  await pressButton('Continue with e-mail');
  await pressButton('Sign in with a password');
  await screen.findByLabelText('Password');
  fireEvent.changeText(screen.getAllByLabelText('E-mail address').at(-1), email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function listAccountKeys({ userId }) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.includes(userId));
}

const findDiscoverTab = () => screen.findByRole('tab', { name: /Discover/ });

describe('sign-in', () => {
  test('a session from an e-mailed code survives a restart', async () => {
    const { email } = await backend.createMember();
    const app = await renderApp();
    await requestEmailCode(` ${email.toUpperCase()} `);
    await typeText('6-digit code', await readSignInCode(email));
    await findDiscoverTab();

    await app.restart();

    expect(await findDiscoverTab()).toBeOnTheScreen();
  });

  test('a wrong code shows the reason and keeps the digits', async () => {
    const { email } = await backend.createAccount();
    await renderApp();
    await requestEmailCode(email);
    const wrongCode = (await readSignInCode(email)) === '000000' ? '000001' : '000000';

    await typeText('6-digit code', wrongCode);

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(wrongCode)).toBeOnTheScreen();
  });

  test('a retry signs in although the first attempt used up the code', async () => {
    const { email } = await backend.createMember();
    await renderApp();
    await requestEmailCode(email);
    failRequests(/signInWithCustomToken/);
    await typeText('6-digit code', await readSignInCode(email));
    await screen.findByText(/can’t reach Toran/);
    failRequests(null);

    await pressButton('Continue');

    expect(await findDiscoverTab()).toBeOnTheScreen();
  });

  test('a wrong password shows the reason', async () => {
    const { email } = await backend.createAccount();
    await renderApp();

    await submitPassword({ email, password: 'not-the-password' });

    expect(await screen.findByText(/password don’t match/)).toBeOnTheScreen();
  });

  test('requesting a code offline says so', async () => {
    await renderApp();
    await screen.findByText('Continue with e-mail');
    await setOnline(false);

    await requestEmailCode('asha@example.test');

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('a network error does not sign the user out', async () => {
    const api = {
      callOperation: () => Promise.reject(Object.assign(new Error(), { code: 'TIMEOUT' })),
    };

    await renderApp({ account: await backend.createMember(), services: { api } });

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
    expect(await findDiscoverTab()).toBeOnTheScreen();
  });

  test('a suspension replaces the app with its reason at once', async () => {
    const account = await backend.createMember();
    await renderApp({ account });
    await findDiscoverTab();

    await backend.updateMember(account, { status: 'suspended' });

    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  });

  test('signing out removes everything that the account stored', async () => {
    const account = await backend.createMember({ status: 'suspended' });
    const { services } = await renderApp({ account });
    await waitFor(async () => expect(await listAccountKeys(account)).not.toEqual([]));

    await pressButton('Sign out');

    await screen.findByText('Continue with phone');
    expect(await listAccountKeys(account)).toEqual([]);
    await waitFor(() => expect(services.fileService.deleteTemporaryFiles).toHaveBeenCalled());
  });

  test('a launch after the account was deleted elsewhere removes what it stored', async () => {
    const account = await backend.createMember();
    const app = await renderApp({ account });
    await waitFor(async () => expect(await listAccountKeys(account)).not.toEqual([]));
    await backend.auth.deleteUser(account.userId);

    await app.restart();

    await screen.findByText('Continue with phone');
    await waitFor(async () => expect(await listAccountKeys(account)).toEqual([]));
  });
});

describe('notifications', () => {
  async function renderWithLaunchTap(account, item) {
    await renderApp({
      account,
      services({ pushService }) {
        pushService.emitTestEvent({ id: 'item', params: {}, ...item });
        return {};
      },
    });
  }

  test('a tap on a cold start opens its screen after sign-in state loads', async () => {
    const account = await backend.createMember();

    await renderWithLaunchTap(account, { recipientId: account.userId, type: 'sacredMutual' });

    expect(await screen.findByText('Start with a place you visit')).toBeOnTheScreen();
  });

  test("a tap on another account's notification opens nothing", async () => {
    await renderWithLaunchTap(await backend.createMember(), {
      recipientId: 'other',
      type: 'sacredMutual',
    });

    await findDiscoverTab();
    await act(async () => {});
    expect(screen.queryByText('Sacred Connect')).toBeNull();
  });

  test('opening an inbox item marks it read', async () => {
    const [account, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
    await backend.matchMembers(account, peer);
    await renderApp({ account });
    await pressButton(/Notifications/);

    await pressButton(/You have a new match/);

    await waitFor(async () =>
      expect(
        await backend.listDocuments('inboxItems', { recipientId: account.userId })
      ).toMatchObject([{ isRead: true }])
    );
  });
});
