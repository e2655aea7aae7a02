import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StatusBar,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createTestChild, createTestFamily } from '../../dev/testing/records';
import { fillField, openChildTab, pressButton } from './helpers/interactions';
import { launchParentPhone } from './helpers/testPhone';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 300;

beforeAll(() => Object.assign(initialWindowMetrics.insets, INSETS));
afterEach(() => jest.restoreAllMocks());

async function launchWithChild() {
  await launchParentPhone(await createTestChild(await createTestFamily()));
}

async function openChildForm() {
  await launchParentPhone(await createTestFamily());
  await pressButton('Add a child');
  await screen.findByLabelText('Name');
}

describe('safe areas', () => {
  it('keeps a screen clear of the status bar and the home indicator', async () => {
    await launchWithChild();

    expect(await screen.findByTestId('home-screen')).toHaveStyle({
      paddingTop: INSETS.top,
      paddingBottom: INSETS.bottom,
    });
  });

  it('leaves the bottom inset of a tab to the tab bar', async () => {
    await launchWithChild();
    await openChildTab('Mia', 'progress');

    expect(await screen.findByTestId('progress-screen')).toHaveStyle({
      paddingTop: INSETS.top,
      paddingBottom: 0,
    });
  });
});

it("lifts a form's footer above the keyboard", async () => {
  await openChildForm();
  const [form] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findAllByType('View');
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };

  await act(async () => {
    form.props.onLayout({ persist: () => {}, nativeEvent: { layout: WINDOW } });
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(eventName, { endCoordinates });
  });

  await waitFor(() => expect(form).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT }));
});

it('shows a dark status bar on the light theme', async () => {
  await launchWithChild();
  await screen.findByText('Mia');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
});

describe('the system back button', () => {
  it('asks before it discards typed text', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openChildForm();
    await fillField('Name', 'Mia');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes a sheet and stays on the screen', async () => {
    await launchWithChild();
    await openChildTab('Mia', 'subjects');
    await pressButton('Add subject');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByLabelText('Subject name')).toBeNull();
    expect(screen.getByTestId('tab-subjects')).toBeOnTheScreen();
  });
});
