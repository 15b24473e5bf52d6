import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SetupRequired, SignedIn } from '@/services/generated/api';
import { useSessionStore } from '@/stores/sessionStore';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount, buildHome } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

const EMAIL = 'maya@example.com';
const UNREACHABLE = "We couldn't reach Shiftmark. Check your connection and try again.";
const signedIn: SignedIn = { status: 'signed_in', token: 'new-token', account: buildAccount() };

async function renderSignedOut() {
  const server = new InMemoryServer();
  server.setResponse('post', '/auth/code', undefined);
  server.setResponse('post', '/auth/verify', signedIn);
  server.setResponse('get', '/home', buildHome(signedIn.account));
  server.setResponse('get', '/regions', {
    countries: [
      { code: 'TR', name: 'Türkiye' },
      { code: 'GB', name: 'United Kingdom' },
    ],
    timeZones: ['Europe/Istanbul', 'Europe/London'],
  });
  return renderApp({ account: null, server });
}

async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  await pressButton('Send code');
}

async function enterCode(code = '123456') {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime();
}

async function renderCodeScreen() {
  const app = await renderSignedOut();
  await submitEmail();
  return app;
}

async function renderSetupStep(overrides: Partial<SetupRequired> = {}) {
  const app = await renderCodeScreen();
  app.server.setResponse('post', '/auth/verify', {
    status: 'setup_required',
    setupToken: 'setup-token',
    memberships: [],
    canCreateCompany: true,
    ...overrides,
  });
  await enterCode();
  await advanceTime();
  return app;
}

async function submitCompany() {
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Northwind');
  fireEvent.changeText(screen.getByLabelText('Your full name'), 'Maya Demir');
  await pressButton('Create company');
}

describe('e-mail screen', () => {
  test('the wording follows the role', async () => {
    await renderSignedOut();
    fireEvent.press(screen.getByRole('radio', { name: 'Manager' }));
    expect(screen.getByText(/Your team, shifts and approvals/)).toBeOnTheScreen();
  });

  test('a malformed address is not sent', async () => {
    const { server } = await renderSignedOut();
    await submitEmail('maya@');
    expect(screen.getByText('Enter an e-mail address like name@company.com.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('offline, it asks for a connection', async () => {
    const { device } = await renderSignedOut();
    act(() => device.setAirplaneMode(true));
    await submitEmail();
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
  });

  test('an unreachable server gets the retry message', async () => {
    const { server } = await renderSignedOut();
    server.setNetworkFailure('post', '/auth/code');
    await submitEmail();
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  });

  test('past the rate limit, the last code still signs in', async () => {
    const { server, adapters } = await renderSignedOut();
    server.setRefusal('post', '/auth/code', { status: 429, code: 'too_many_codes' });
    await submitEmail();
    await pressButton('Enter my last code');
    await enterCode();
    expect(await adapters.tokenStore.getToken()).toBe('new-token');
  });

  test('it says why the session ended', async () => {
    const server = new InMemoryServer();
    server.setRefusal('get', '/auth/account', { status: 401, code: 'invalid_token' });
    await renderApp({ account: null, token: 'revoked-token', server });
    expect(screen.getByText(/Your sign-in has expired/)).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  test('a code pasted with spaces submits itself', async () => {
    const { server } = await renderCodeScreen();
    await enterCode(' 123 456 ');
    expect(server.getBodies('post', '/auth/verify')).toEqual([
      { email: EMAIL, code: '123456', role: 'employee' },
    ]);
  });

  test('a wrong code is cleared, with the attempts left', async () => {
    const { server } = await renderCodeScreen();
    server.setRefusal('post', '/auth/verify', {
      code: 'wrong_code',
      params: { remainingAttempts: 4 },
    });
    await enterCode();
    expect(screen.getByText("That code isn't right. Attempts left: 4.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('an expired code asks for a new one', async () => {
    const { server } = await renderCodeScreen();
    server.setRefusal('post', '/auth/verify', { code: 'code_expired' });
    await enterCode();
    expect(screen.getByText('This code no longer works. Ask for a new one.')).toBeOnTheScreen();
  });

  test('an unreachable server keeps the code and creates no session', async () => {
    const { server } = await renderCodeScreen();
    server.setNetworkFailure('post', '/auth/verify');
    await enterCode();
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
    expect(useSessionStore.getState().status).toBe('signedOut');
  });

  test.each([
    [404, 'unknown_email', 'Ask your manager to add you.'],
    [403, 'employee_exited', 'Your employment has ended, so you can no longer sign in.'],
  ] as const)('status %i leads back to the address', async (status, code, message) => {
    const { server } = await renderCodeScreen();
    server.setRefusal('post', '/auth/verify', { status, code });
    await enterCode();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(EMAIL);
  });

  test('resending is disabled during the countdown', async () => {
    await renderCodeScreen();
    expect(screen.getByRole('button', { name: 'Send a new code in 30s' })).toBeDisabled();
  });

  test('a new code can be sent after the countdown', async () => {
    const { server } = await renderCodeScreen();
    await advanceTime(30_000);
    await pressButton('Send a new code');
    expect(server.getBodies('post', '/auth/code')).toEqual([{ email: EMAIL }, { email: EMAIL }]);
  });
});

describe('company choice', () => {
  const memberships: SetupRequired['memberships'] = [
    { companyId: 'harbor-id', companyName: 'Harbor Facilities', role: 'employee' },
    { companyId: 'northwind-id', companyName: 'Northwind Security', role: 'employee' },
  ];

  test('the pressed company is selected', async () => {
    const { server } = await renderSetupStep({ memberships, canCreateCompany: false });
    server.setResponse('post', '/auth/select-company', signedIn);
    await pressButton(/Northwind Security/);
    expect(server.getBodies('post', '/auth/select-company')).toEqual([
      { companyId: 'northwind-id' },
    ]);
  });

  test('creating a company is hidden unless the server allows it', async () => {
    await renderSetupStep({ memberships, canCreateCompany: false });
    expect(screen.getByRole('heading', { name: 'Choose a company' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Create a company/ })).toBeNull();
  });

  test('an employee can go on to create a company', async () => {
    await renderSetupStep({ memberships, canCreateCompany: true });
    await pressButton(/Create a company/);
    expect(screen.getByRole('heading', { name: 'Set up your company' })).toBeOnTheScreen();
  });
});

describe('company setup', () => {
  test("the country and time zone start as the phone's", async () => {
    const { server } = await renderSetupStep();
    server.setResponse('post', '/companies', signedIn);
    await submitCompany();
    expect(server.getBodies('post', '/companies')).toEqual([
      {
        id: expect.any(String),
        name: 'Northwind',
        managerName: 'Maya Demir',
        country: 'GB',
        timeZone: 'Europe/London',
      },
    ]);
  });

  test('the country search ignores case and accents', async () => {
    await renderSetupStep();
    await pressButton('Country, United Kingdom');
    fireEvent.changeText(screen.getByRole('searchbox'), 'TURK');
    await pressButton('Türkiye');
    expect(screen.getByRole('button', { name: 'Country, Türkiye' })).toBeOnTheScreen();
  });

  test('a retry sends the same company id', async () => {
    const { server } = await renderSetupStep();
    server.setNetworkFailure('post', '/companies');
    await submitCompany();
    await pressButton('Create company');
    const [firstBody, ...retriedBodies] = server.getBodies('post', '/companies');
    expect(retriedBodies).toEqual([firstBody]);
  });

  test('an expired setup token leads back with a message', async () => {
    const { server } = await renderSetupStep();
    server.setRefusal('post', '/companies', { status: 401, code: 'invalid_token' });
    await submitCompany();
    expect(screen.getByText(/Your sign-in has expired/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test('going back asks before dropping edits', async () => {
    await renderSetupStep();
    fireEvent.changeText(screen.getByLabelText('Company name'), 'Northwind');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
