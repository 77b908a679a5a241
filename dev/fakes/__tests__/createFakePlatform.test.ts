import { createFakePlatform } from '../createFakePlatform';
import { createGrants } from '../phoneState';

describe('fake phone', () => {
  it('keeps the alarm, but no timer or subscriber, after process death', async () => {
    const { clock, alarmScheduler, nativeEventQueue, killProcess } =
      createFakePlatform();
    const deadCallback = jest.fn();
    clock.startTimer(10, deadCallback);
    nativeEventQueue.subscribe(deadCallback);
    await alarmScheduler.setAlarm(clock.now() + 10);
    await killProcess();
    await clock.advance(10);
    expect(deadCallback).not.toHaveBeenCalled();
    expect(await nativeEventQueue.readEvents()).toMatchObject([
      { type: 'alarm' },
    ]);
  });

  it('queues a notification only for a watched package, with access granted', async () => {
    const { notificationListener, permissions, nativeEventQueue } =
      createFakePlatform();
    await notificationListener.setWatchedPackages(['com.example.chat']);
    notificationListener.receiveNotification({
      packageName: 'com.example.mail',
    });
    const notification = notificationListener.receiveNotification({
      packageName: 'com.example.chat',
    });
    permissions.setGranted('notificationAccess', false);
    notificationListener.receiveNotification({
      packageName: 'com.example.chat',
    });
    expect(await nativeEventQueue.readEvents()).toMatchObject([
      { notification },
    ]);
  });

  it('sends no reply to a dismissed notification', async () => {
    const { notificationListener } = createFakePlatform();
    const { key } = notificationListener.receiveNotification();
    notificationListener.dismissNotification(key);
    expect(await notificationListener.sendReply(key, 'Driving')).toBe(
      'dismissed',
    );
  });

  it.each([
    ['wifi', 28, true],
    ['wifi', 29, false],
    ['bluetooth', 32, true],
    ['bluetooth', 33, false],
  ] as const)(
    'switching %s on API level %d resolves to %s',
    async (radio, apiLevel, expected) => {
      const { phone, deviceControls } = createFakePlatform();
      phone.setState({ apiLevel });
      expect(await deviceControls.setRadio(radio, true)).toBe(expected);
    },
  );

  it('silently blocks a background start without the overlay permission', async () => {
    const { phone, deviceControls } = createFakePlatform();
    phone.setState({ isForeground: false, grants: createGrants(false) });
    expect(await deviceControls.startActivity({ kind: 'wifiPanel' })).toBe(
      true,
    );
    expect(phone.getState().startedActivities).toEqual([]);
  });

  it('counts a permission that the Android version lacks as granted', async () => {
    const { phone, permissions } = createFakePlatform();
    phone.setState({ apiLevel: 31, grants: createGrants(false) });
    expect(await permissions.getGrants()).toEqual({
      ...createGrants(false),
      postNotifications: true,
    });
  });
});
