import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { startTestApp } from '../../dev/testing/test-phone';
import { createCore } from '../core/core';

async function renderApp(options) {
  const app = await startTestApp(options);
  await render(<App core={app.core} />);
  return app;
}

async function openTab(name) {
  await userEvent.press(screen.getByRole('tab', { name }));
}

describe('a keyboard link at a cold start', () => {
  async function startWithLink(destination, account) {
    const earlierRun = await startTestApp();
    await earlierRun.signIn({ account });
    const core = createCore(earlierRun.phone.services);
    core.pendingDestination.setState(destination);
    await render(<App core={core} />);
    return core;
  }

  it.each([
    ['upgrade', { plan: 'free' }, 'Keyglot Pro'],
    ['upgrade', { verified: false }, 'Verify your e-mail'],
    ['verify', { verified: false }, 'Verify your e-mail'],
    ['settings', {}, 'Keyboard height'],
  ])('to %s for %j shows "%s"', async (destination, account, expectedText) => {
    await startWithLink(destination, account);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is followed only once', async () => {
    const core = await startWithLink('upgrade', { plan: 'free' });

    await screen.findByText('Keyglot Pro');

    expect(core.pendingDestination.getState()).toBeNull();
  });
});

describe('live updates', () => {
  it('stay off while the companion is in the background', async () => {
    const { phone, signIn } = await renderApp();

    await act(signIn);

    expect(phone.api.sockets).toEqual([]);
  });

  it('stop when the user signs out', async () => {
    const { phone, core, signIn } = await renderApp();
    await act(signIn);
    await act(async () => phone.isCompanionFocused.setState(true));

    await act(core.account.signOut);

    expect(phone.api.sockets.map(socket => socket.isClosed)).toEqual([true]);
  });
});

it('restores the session on return when the Keystore was unavailable at the start', async () => {
  const { phone, signIn } = await startTestApp();
  await signIn();
  phone.faults.setState({ keystore: true });
  await render(<App core={createCore(phone.services)} />);
  await openTab('Account');
  phone.faults.setState({ keystore: false });

  await act(async () => phone.isCompanionFocused.setState(true));

  expect(await screen.findByText('pro@example.com')).toBeOnTheScreen();
});

it('offers a retry in place of a screen that throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone, core, signIn } = await renderApp();
  phone.billing.getProducts = async () => [
    { productId: 'proAnnual', price: 1, currencyCode: 'not a currency' },
  ];
  await act(() => signIn({ account: { plan: 'free' } }));

  await act(async () => core.pendingDestination.setState('upgrade'));

  expect(
    await screen.findByText('This screen stopped working'),
  ).toBeOnTheScreen();
  logError.mockRestore();
});

describe('the sign-in form', () => {
  it('keeps a shown password in a protected field', async () => {
    await renderApp();
    await openTab('Account');

    await userEvent.press(
      screen.getByRole('button', { name: 'Show password' }),
    );

    expect(screen.getByLabelText('Password')).toHaveProp(
      'keyboardType',
      'visible-password',
    );
  });

  it('keeps its input when the server is unreachable', async () => {
    await renderApp();
    await openTab('Account');
    await userEvent.paste(screen.getByLabelText('E-mail'), 'ana@example.com');
    await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText(/Couldn’t reach Keyglot/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'correct horse',
    );
  });
});

describe('settings', () => {
  it('vibrates at the chosen strength', async () => {
    const { phone } = await renderApp();
    await openTab('Settings');

    await userEvent.press(screen.getByRole('radio', { name: 'Strong' }));

    expect(phone.feedbackLog.vibrations).toEqual([3]);
  });

  it('stores a change that failed when Try again is pressed', async () => {
    const { phone, core } = await renderApp();
    await openTab('Settings');
    phone.faults.setState({ preferences: true });
    await userEvent.press(screen.getByRole('switch', { name: /Auto-correct/ }));
    phone.faults.setState({ preferences: false });

    await userEvent.press(
      await screen.findByRole('button', { name: 'Try again' }),
    );

    const restarted = await startTestApp({ files: phone.files });
    expect(restarted.core.settings.getState().autoCorrect).toBe(false);
    expect(core.settings.hasWriteFailed.getState()).toBe(false);
  });
});
