import { AppError } from '@pagesprout/domain/errors';
import { init } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';

import { parseEnvironment } from '../config/environment';
import { createSentryCrashReporter } from '../services/accounts/sentryCrashReporter';
import { pressButton } from './helpers/interactions';
import { createTestPhone } from './helpers/testPhone';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const FRAME = { filename: 'app:///main.jsbundle', function: 'RoundScreen', lineno: 1, colno: 42 };
const EVENT = {
  type: undefined,
  release: 'app.pagesprout@0.1.0',
  message: 'PRIVATE question',
  server_name: 'PRIVATE phone',
  user: { id: 'PRIVATE installation', email: 'PRIVATE@example.com' },
  request: { url: 'https://example.com/media?token=PRIVATE' },
  breadcrumbs: [{ message: 'PRIVATE name' }],
  extra: { child: 'PRIVATE name' },
  tags: { deviceId: 'PRIVATE device' },
  contexts: {
    os: { name: 'iOS', version: '19.0' },
    device: { model: 'iPhone17,1', name: 'PRIVATE phone', id: 'PRIVATE device' },
    app: { device_app_hash: 'PRIVATE device' },
  },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: 'Cannot read PRIVATE name',
        mechanism: { type: 'generic', data: { argument: 'PRIVATE' } },
        stacktrace: { frames: [{ ...FRAME, vars: { name: 'PRIVATE name' } }] },
      },
    ],
  },
};

/** Returns `EVENT` as the reporter has Sentry send it. */
function getSentEvent(originalException) {
  createSentryCrashReporter('https://key@example.com/1');
  return init.mock.lastCall[0].beforeSend(EVENT, { originalException });
}

describe('a crash report', () => {
  it('holds no personal data', () => {
    expect(JSON.stringify(getSentEvent(new TypeError()))).not.toContain('PRIVATE');
  });

  it('keeps what locates the fault', () => {
    expect(getSentEvent(new AppError('not_found', 'PRIVATE'))).toMatchObject({
      release: EVENT.release,
      exception: { values: [{ value: 'not_found', stacktrace: { frames: [FRAME] } }] },
    });
  });

  it('cannot be configured to use HTTP', () => {
    expect(() => parseEnvironment({ EXPO_PUBLIC_SENTRY_DSN: 'http://key@example.com/1' })).toThrow(
      'EXPO_PUBLIC_SENTRY_DSN',
    );
  });
});

describe('an error while rendering', () => {
  const error = new Error('Rendering failed');

  async function launchCrashingPhone() {
    const platformSignIn = {
      get providers() {
        throw error;
      },
    };
    const phone = createTestPhone({ platformSignIn });
    const logSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    await phone.launch();
    await pressButton("I'm a parent");
    await screen.findByText('Something went wrong');
    logSpy.mockRestore();
    return phone;
  }

  it('is reported', async () => {
    const { crashReporter } = (await launchCrashingPhone()).services;
    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('shows a screen from which the app starts again', async () => {
    await launchCrashingPhone();
    await pressButton('Start again');

    expect(await screen.findByTestId('welcome-screen')).toBeOnTheScreen();
  });
});
