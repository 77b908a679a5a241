import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import {
  createGrants,
  createPhone,
  type PhoneState,
} from '../../../../dev/fakes/phoneState';
import { createNode } from '../../../../dev/testing/factories';
import { runNode, startApp } from '../../../../dev/testing/testApp';
import type { JsonObject } from '../../../model/json';
import type { Permission } from '../../../platform/device';
import { getDefinition } from '../../registry';

const MAIL = { package: 'com.example.mail' };

function createGrantsWithout(...permissions: Permission[]) {
  const grants = createGrants(true);
  permissions.forEach(permission => (grants[permission] = false));
  return grants;
}

async function runOnPhone(
  type: string,
  config: JsonObject,
  phoneState: Partial<PhoneState> = {},
  payload: JsonObject = {},
) {
  const phone = createPhone(phoneState);
  const app = await startApp(createFakePlatform({ phone }));
  const step = await runNode(app, createNode(type, 'Node', config), payload);
  const summary = getDefinition(type).getStepSummary(step);
  return { step, summary, ...phone.getState() };
}

describe('device.flashlight', () => {
  it.each([
    ['on', 'off', 'on'],
    ['on', 'on', 'on'],
    ['off', 'on', 'off'],
    ['toggle', 'on', 'off'],
    ['toggle', 'off', 'on'],
  ] as const)(
    'applies %s to a light that is %s',
    async (action, flashlight, state) => {
      expect(
        await runOnPhone('device.flashlight', { action }, { flashlight }),
      ).toMatchObject({ flashlight: state, step: { output: { state } } });
    },
  );

  it.each([
    ['busy', 'device.flashlightBusy'],
    ['unsupported', 'device.flashlightUnsupported'],
  ] as const)('fails when the light is %s', async (flashlight, errorCode) => {
    const { step } = await runOnPhone('device.flashlight', {}, { flashlight });
    expect(step).toMatchObject({ status: 'error', errorCode });
  });

  it('applies concurrent toggles one after another', async () => {
    const app = await startApp();
    const { clock, deviceControls, phone } = app.platform;
    const { setFlashlight } = deviceControls;
    deviceControls.setFlashlight = isOn =>
      new Promise(resolve => {
        clock.startTimer(50, () => resolve(setFlashlight(isOn)));
      });
    const toggle = createNode('device.flashlight', 'Light');
    const steps = Promise.all([runNode(app, toggle), runNode(app, toggle)]);
    await clock.advance(100);
    expect((await steps).map(({ output }) => output.state)).toEqual([
      'on',
      'off',
    ]);
    expect(phone.getState().flashlight).toBe('off');
  });
});

describe('device.notify', () => {
  const config = { title: 'Paid {{T.amount}}', text: '{{T.note}}' };

  it('posts the resolved title and text', async () => {
    const payload = { amount: 42.5, note: '<b>A & B</b>' };
    expect(
      await runOnPhone('device.notify', config, {}, payload),
    ).toMatchObject({
      postedNotifications: [{ title: 'Paid 42.5', text: '<b>A & B</b>' }],
      summary: 'Posted “Paid 42.5”',
    });
  });

  it('cuts a text that Android cannot show, and says so', async () => {
    const payload = { amount: 1, note: 'x'.repeat(100_000) };
    const result = await runOnPhone('device.notify', config, {}, payload);
    expect(result.postedNotifications[0]?.text).toHaveLength(5120);
    expect(result.step.warnings).toEqual([expect.stringContaining('cut off')]);
  });

  it('fails with a recovery action when posting is denied', async () => {
    const grants = createGrantsWithout('postNotifications');
    const { step } = await runOnPhone('device.notify', config, { grants });
    expect(step).toMatchObject({
      errorCode: 'device.notificationsBlocked',
      recoveryAction: { kind: 'permission', permission: 'postNotifications' },
    });
  });
});

describe('device.wifi', () => {
  it('switches the radio on Android 9', async () => {
    expect(
      await runOnPhone('device.wifi', { action: 'off' }, { apiLevel: 28 }),
    ).toMatchObject({
      radios: { wifi: 'off' },
      step: { output: { state: 'off' }, warnings: [] },
    });
  });

  it('opens the panel from Android 10, notes it and outputs the unchanged state', async () => {
    expect(
      await runOnPhone('device.wifi', { action: 'off' }, { apiLevel: 29 }),
    ).toMatchObject({
      startedActivities: [{ kind: 'wifiPanel' }],
      summary: 'Wi-Fi is on',
      step: {
        output: { state: 'on' },
        warnings: [expect.stringContaining('panel was opened')],
      },
    });
  });

  it('opens nothing when the radio is already in that state', async () => {
    expect(await runOnPhone('device.wifi', { action: 'on' })).toMatchObject({
      startedActivities: [],
      step: { status: 'ok', warnings: [] },
    });
  });

  it('opens the panel on request, without a note', async () => {
    expect(
      await runOnPhone('device.wifi', { action: 'openPanel' }),
    ).toMatchObject({
      startedActivities: [{ kind: 'wifiPanel' }],
      step: { status: 'ok', warnings: [] },
    });
  });

  it('does not claim to have opened the panel from the background', async () => {
    const { step, activityNotifications } = await runOnPhone(
      'device.wifi',
      { action: 'off' },
      { isForeground: false, grants: createGrantsWithout('displayOverApps') },
    );
    expect(activityNotifications).toHaveLength(1);
    expect(step.warnings.join()).not.toContain('was opened');
  });
});

describe('device.bluetooth', () => {
  const grants = createGrantsWithout('nearbyDevices');
  const radios = { wifi: 'on', bluetooth: 'on' } as const;

  it('switches the radio on Android 12', async () => {
    expect(
      await runOnPhone('device.bluetooth', { action: 'on' }, { apiLevel: 32 }),
    ).toMatchObject({ radios: { bluetooth: 'on' }, startedActivities: [] });
  });

  it('opens the enable dialog from Android 13', async () => {
    expect(
      await runOnPhone('device.bluetooth', { action: 'on' }, { apiLevel: 33 }),
    ).toMatchObject({
      startedActivities: [{ kind: 'bluetoothEnableDialog' }],
      step: { output: { state: 'off' } },
    });
  });

  it('opens the settings to switch off from Android 13, which needs no permission', async () => {
    expect(
      await runOnPhone(
        'device.bluetooth',
        { action: 'off' },
        { grants, radios },
      ),
    ).toMatchObject({ startedActivities: [{ kind: 'bluetoothSettings' }] });
  });

  it.each([
    ['on', { apiLevel: 33, grants }],
    ['off', { apiLevel: 31, grants, radios }],
  ])(
    'asks for nearby devices where switching %s needs it',
    async (action, phoneState) => {
      const { step } = await runOnPhone(
        'device.bluetooth',
        { action },
        phoneState,
      );
      expect(step.recoveryAction).toEqual({
        kind: 'permission',
        permission: 'nearbyDevices',
      });
    },
  );

  it('fails on a phone without Bluetooth', async () => {
    const { step } = await runOnPhone(
      'device.bluetooth',
      {},
      { radios: { wifi: 'on', bluetooth: 'unsupported' } },
    );
    expect(step.error).toBe('This phone has no Bluetooth');
  });
});

describe('device.launchApp', () => {
  it('opens the app from the background with the overlay permission', async () => {
    expect(
      await runOnPhone('device.launchApp', MAIL, { isForeground: false }),
    ).toMatchObject({
      startedActivities: [{ kind: 'app', packageName: MAIL.package }],
      summary: 'Opened Mail',
    });
  });

  it('posts a notification to tap where Android blocks the launch', async () => {
    expect(
      await runOnPhone('device.launchApp', MAIL, {
        isForeground: false,
        grants: createGrantsWithout('displayOverApps'),
      }),
    ).toMatchObject({
      startedActivities: [],
      activityNotifications: [{ title: 'Open Mail' }],
      summary: 'Posted a notification that opens Mail',
    });
  });

  it('fails when it can neither launch nor notify', async () => {
    const { step } = await runOnPhone('device.launchApp', MAIL, {
      isForeground: false,
      grants: createGrants(false),
    });
    expect(step.errorCode).toBe('device.openBlocked');
  });

  it('fails for an app that is not installed', async () => {
    const { step } = await runOnPhone('device.launchApp', MAIL, {
      installedApps: [],
    });
    expect(step.errorCode).toBe('device.appMissing');
  });
});
