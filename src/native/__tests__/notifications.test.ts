import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {createNotifications} from '../notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = {kind: 'task', id: 'task-1'} as const;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

function emitBackgroundEvent(type, data) {
  return jest
    .mocked(notifee.onBackgroundEvent)
    .mock.calls[0][0]({type, detail: {notification: {data}}});
}

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])(
  'authorization status %d gives hasPermission %s',
  async (authorizationStatus, expected) => {
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValue({authorizationStatus});

    expect(await createNotifications().hasPermission()).toBe(expected);
  },
);

test('a displayed notification has a channel, the icon and a press action', async () => {
  await createNotifications().display({
    id: 'alert',
    title: 'Title',
    body: 'Body',
    target: TARGET,
  });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      data: TARGET,
      android: expect.objectContaining({
        channelId: 'breach-alerts',
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      }),
    }),
  );
});

test('a press before the subscription is reported once', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  await emitBackgroundEvent(EventType.PRESS, TARGET);

  notifications.subscribeToPresses(listener)();
  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the notification that launched the app is reported', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({notification: {data: TARGET}});
  const listener = jest.fn();

  createNotifications().subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith(TARGET);
});

test.each([
  ['a dismissal', EventType.DISMISSED, TARGET],
  ['a press with unknown data', EventType.PRESS, {kind: 'other'}],
])('%s opens nothing', async (_, type, data) => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  await emitBackgroundEvent(type, data);

  expect(listener).not.toHaveBeenCalled();
});
