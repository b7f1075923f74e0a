import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import NotifyHint from '@/components/NotifyHint';
import NotifyToggle from '@/components/NotifyToggle';
import AppNavigation from '@/navigation/AppNavigation';
import { changeDevice, savedDevice } from '@/store/device';
import { feed } from '@/store/feed';
import { changeFollows, followKeyword, savedFollows, setNotify, useFollows } from '@/store/follows';
import { startApp } from '@/store/startup';
import { PERMISSIONS } from '../support/notifications';

jest.mock('expo-notifications', () => {
  const { module, system } = jest.requireActual('../support/notifications').createNotifications();
  return { ...module, system };
});
jest.mock('expo-linking', () => ({ createURL: () => 'parliament-minutes://', openSettings: jest.fn() }));
jest.mock('@/services/background-task', () => ({ scheduleBackgroundTask: async () => {} }));
jest.mock('@/services/backend', () => ({ hasBackend: true }));
jest.mock('@/store/follow-sync', () => ({
  ...jest.requireActual('@/store/follow-sync'),
  syncFollows: async () => {},
}));

const { system } = jest.requireMock('expo-notifications');
const SLOW = { timeout: 30_000 };
const keyword = () => savedFollows.store.getState().keywords[0];
const toggle = () => screen.getByRole('switch', { name: 'Notifications for 年金' });
let appStateListeners;

const comeToForeground = () => act(async () => appStateListeners.forEach((listener) => listener('active')));

function Controls() {
  const follow = useFollows(({ keywords }) => keywords[0]);
  return (
    <>
      <NotifyToggle follow={follow} name="年金" />
      <NotifyHint />
    </>
  );
}

beforeAll(async () => {
  await startApp();
  appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await followKeyword('年金');
  await feed.refresh();
});

describe('permission', () => {
  async function showWith(permission, wasAsked = false) {
    Object.assign(system, { permission, prompts: 0 });
    await changeDevice({ wasAsked });
    await setNotify(keyword().id, false);
    await changeFollows(() => ({ notificationsOn: true }));
    render(<Controls />);
    await comeToForeground();
  }

  it.each(['neverAskedOnIos', 'neverAskedOnAndroid'])(
    'is asked at the first toggle when %s',
    async (state) => {
      await showWith(PERMISSIONS[state]);
      expect([savedDevice.store.getState().permission, system.prompts]).toEqual(['unknown', 0]);
      expect(screen.queryByTestId('notify-hint')).toBeNull();

      system.answer = PERMISSIONS.granted;
      await userEvent.press(toggle());
      await waitFor(() => expect(toggle()).toBeChecked());
      await userEvent.press(toggle());
      await userEvent.press(toggle());
      expect([keyword().notify, system.prompts]).toEqual([true, 1]);
    },
  );

  it('leaves the toggle off when the prompt is refused, and remembers that it was asked', async () => {
    await showWith(PERMISSIONS.neverAskedOnAndroid);
    system.answer = PERMISSIONS.refusedOnceOnAndroid;
    await userEvent.press(toggle());
    await comeToForeground();
    expect(toggle()).toBeDisabled();
    expect(keyword().notify).toBe(false);
  });

  it.each([
    ['refused', false],
    ['switchedOffOnAndroid', true],
  ])('links to the settings when %s, and sees the change on return', async (state, wasAsked) => {
    await showWith(PERMISSIONS[state], wasAsked);
    expect(toggle()).toBeDisabled();
    openSettings.mockClear();
    await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalledTimes(1);

    system.permission = PERMISSIONS.granted;
    await comeToForeground();
    expect(toggle()).toBeEnabled();
    expect(screen.queryByTestId('notify-hint')).toBeNull();
  });
});

describe.each(['cold', 'warm'])('a tap on a %s start', (start) => {
  it.each([
    ['a follow', () => ({ followId: keyword().id }), '年金'],
    ['a deleted follow', () => ({ followId: 'gone' }), 'All'],
    ['a digest', () => ({ followId: null }), 'All'],
    ['a malformed id', () => ({ followId: { id: 7 } }), 'All'],
    ['no payload', () => undefined, 'All'],
  ])('for %s refreshes once and opens its filter', async (name, payload, chip) => {
    const refresh = jest.spyOn(feed, 'refresh');
    const tap = () => act(async () => system.tap(`${start} ${name}`, payload()));
    if (start === 'cold') await tap();
    render(<AppNavigation />);
    if (start === 'warm') {
      await userEvent.press(await screen.findByTestId('chip-年金', {}, SLOW));
      if (chip !== 'All') await userEvent.press(screen.getByTestId('chip-all'));
      await userEvent.press(screen.getByTestId('tab-archive'));
      await tap();
    }
    expect(await screen.findByRole('button', { name: chip, selected: true }, SLOW)).toBeOnTheScreen();
    await waitFor(() => expect(refresh).toHaveBeenCalled(), SLOW);

    // A launching tap can be reported twice.
    await tap();
    expect(refresh).toHaveBeenCalledTimes(1);
    expect(system.lastResponse).toBeNull();
    refresh.mockRestore();
  });
});
