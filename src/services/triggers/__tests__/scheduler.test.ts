/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { createFakeClock } from '../../../../dev/fakes/clocks';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createNode } from '../../../../dev/testing/factories';
import {
  restartApp,
  startApp,
  type TestApp,
} from '../../../../dev/testing/testApp';
import {
  createScheduleWorkflow,
  enableWorkflowTrigger,
  listRuns,
} from '../../../../dev/testing/triggers';
import type { JsonObject } from '../../../model/json';

declare function setTimeZone(name: string): void;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MONDAY_07_00 = '2027-01-11T07:00+01:00';

beforeEach(() => setTimeZone('Europe/Berlin'));

async function startSchedule(
  config: JsonObject = { time: '08:00' },
  startTime = MONDAY_07_00,
) {
  const clock = createFakeClock(startTime);
  const app = await startApp(createFakePlatform({ clock }));
  const workflow = await enableWorkflowTrigger(
    app,
    createScheduleWorkflow(config),
  );
  return { app, clock, workflow };
}

/** Lists each run as its status and its `scheduledAt`, to the minute in UTC. */
async function listOutcomes(app: TestApp) {
  const runs = await Promise.all(
    (await listRuns(app)).map(({ id }) => app.runs.getRun(id)),
  );
  return runs.map(
    run =>
      `${run?.status} ${String(run?.triggerPayload.scheduledAt).slice(0, 16)}`,
  );
}

async function reportSystemChange({ platform }: TestApp) {
  platform.nativeEventQueue.appendEvent({ type: 'systemChange' });
  await platform.clock.advance(0);
}

async function restartAt({ platform }: TestApp, time: string) {
  await platform.killProcess();
  platform.clock.setTime(time);
  const app = await startApp(platform);
  await platform.clock.advance(0);
  return app;
}

describe('a schedule', () => {
  it('runs at its local time on the chosen days only', async () => {
    const { app, clock } = await startSchedule({ time: '08:00', days: [0, 2] });
    await clock.advance(7 * DAY_MS);
    expect(await listOutcomes(app)).toEqual([
      'succeeded 2027-01-12T07:00',
      'succeeded 2027-01-17T07:00',
    ]);
  });

  it('publishes its next run and sets the alarm for it', async () => {
    const { app, workflow } = await startSchedule();
    const expectedAtMs = Date.parse('2027-01-11T08:00+01:00');
    expect(app.triggers.state.getState().nextRunTimes.get(workflow.id)).toBe(
      expectedAtMs,
    );
    expect(app.platform.phone.getState().alarmAtMs).toBe(expectedAtMs);
  });

  it('runs on time from its timer when the alarm is late', async () => {
    const { app, clock } = await startSchedule();
    await app.platform.alarmScheduler.setAlarm(null);
    await clock.advance(HOUR_MS);
    expect(await listOutcomes(app)).toEqual(['succeeded 2027-01-11T07:00']);
  });

  it('sets the alarm again at launch, because a force stop clears it', async () => {
    const { app } = await startSchedule();
    await app.platform.alarmScheduler.setAlarm(null);
    await restartAt(app, '2027-01-11T07:30+01:00');
    expect(app.platform.phone.getState().alarmAtMs).toBe(
      Date.parse('2027-01-11T08:00+01:00'),
    );
  });

  it('cancels the alarm when it is disabled', async () => {
    const { app, clock, workflow } = await startSchedule();
    await app.workflows.setEnabled(workflow.id, false);
    await clock.advance(0);
    expect(app.platform.phone.getState().alarmAtMs).toBeNull();
  });

  it('ignores the occurrences that passed while it was disabled', async () => {
    const { app, clock, workflow } = await startSchedule();
    await app.workflows.setEnabled(workflow.id, false);
    await clock.advance(DAY_MS + HOUR_MS + MINUTE_MS);
    await app.workflows.setEnabled(workflow.id, true);
    await clock.advance(HOUR_MS);
    expect(await listRuns(app)).toEqual([]);
  });

  it.each([
    ['06:45', []],
    ['07:45', ['succeeded 2027-01-11T06:45']],
  ])(
    'after an edit at 07:00 to %s, runs only what is ahead',
    async (time, expected) => {
      const { app, clock, workflow } = await startSchedule(
        { time: '08:00' },
        '2027-01-11T06:00+01:00',
      );
      await clock.advance(HOUR_MS);
      await app.workflows.saveWorkflow({
        ...workflow,
        nodes: [createNode('trigger.schedule', 'T', { time })],
      });
      await clock.advance(2 * HOUR_MS);
      expect(await listOutcomes(app)).toEqual(expected);
    },
  );

  it.each([1, 2, 3, 4, 5])(
    'runs once when the process dies at write %i',
    async writeNumber => {
      const { app, clock } = await startSchedule();
      app.platform.keyValueStore.haltAtWrite(writeNumber);
      await clock.advance(HOUR_MS);
      const restartedApp = await restartApp(app);
      await clock.advance(HOUR_MS);
      expect(await listOutcomes(restartedApp)).toEqual([
        'succeeded 2027-01-11T07:00',
      ]);
    },
  );

  it('runs after a failed write, once the storage works again', async () => {
    const { app, clock } = await startSchedule();
    app.platform.keyValueStore.setDiskFull(true);
    await clock.advance(HOUR_MS + MINUTE_MS);
    app.platform.keyValueStore.setDiskFull(false);
    await clock.advance(20 * MINUTE_MS);
    expect(await listOutcomes(app)).toEqual(['succeeded 2027-01-11T07:00']);
  });
});

describe('daily at 02:30 in Europe/Berlin', () => {
  it('runs once, at 03:30, on the day that skips the time', async () => {
    const { app, clock } = await startSchedule(
      { time: '02:30' },
      '2027-03-27T12:00+01:00',
    );
    await clock.advance(2 * DAY_MS);
    expect(await listOutcomes(app)).toEqual([
      'succeeded 2027-03-28T01:30',
      'succeeded 2027-03-29T00:30',
    ]);
  });

  it('runs once on the day that repeats the time, also with a restart in between', async () => {
    const { app, clock } = await startSchedule(
      { time: '02:30' },
      '2027-10-30T12:00+02:00',
    );
    await clock.advance(15 * HOUR_MS);
    const restartedApp = await restartAt(app, '2027-10-31T02:10+01:00');
    await clock.advance(DAY_MS + HOUR_MS);
    expect(await listOutcomes(restartedApp)).toEqual([
      'succeeded 2027-10-31T00:30',
      'succeeded 2027-11-01T01:30',
    ]);
  });
});

describe('a missed occurrence', () => {
  it.each([
    ['2027-01-11T08:59', ['succeeded 2027-01-11T07:00']],
    ['2027-01-11T09:00', ['failed 2027-01-11T07:00']],
    ['2027-03-11T12:00', ['failed 2027-03-11T07:00']],
    [
      '2027-01-14T08:30',
      ['failed 2027-01-13T07:00', 'succeeded 2027-01-14T07:00'],
    ],
  ])('found at %s yields %j, once', async (localTime, expected) => {
    const { app } = await startSchedule();
    const time = `${localTime}+01:00`;
    const restartedApp = await restartAt(await restartAt(app, time), time);
    expect(await listOutcomes(restartedApp)).toEqual(expected);
  });

  it('tells the user which run was missed', async () => {
    const { app } = await startSchedule();
    await restartAt(app, '2027-01-11T12:00+01:00');
    expect(app.platform.phone.getState().postedNotifications).toMatchObject([
      { text: expect.stringContaining('Missed the run on 11 Jan at 08:00') },
    ]);
  });
});

describe('a clock or zone change', () => {
  it('does not repeat a run when the clock is set back', async () => {
    const { app, clock } = await startSchedule();
    await clock.advance(2 * HOUR_MS);
    clock.setTime(MONDAY_07_00);
    await reportSystemChange(app);
    await clock.advance(DAY_MS + 2 * HOUR_MS);
    expect(await listOutcomes(app)).toEqual([
      'succeeded 2027-01-11T07:00',
      'succeeded 2027-01-12T07:00',
    ]);
  });

  it('keeps running after a wrong date in the future is corrected', async () => {
    const { app, clock } = await startSchedule();
    clock.setTime('2028-01-11T12:00+01:00');
    await reportSystemChange(app);
    clock.setTime(MONDAY_07_00);
    await reportSystemChange(app);
    await clock.advance(2 * HOUR_MS);
    expect((await listOutcomes(app)).at(-1)).toBe('succeeded 2027-01-11T07:00');
  });

  it('does not repeat a run after travelling west, and follows the new zone', async () => {
    const { app, clock } = await startSchedule();
    await clock.advance(2 * HOUR_MS);
    setTimeZone('America/New_York');
    await reportSystemChange(app);
    await clock.advance(DAY_MS + 6 * HOUR_MS);
    expect(await listOutcomes(app)).toEqual([
      'succeeded 2027-01-11T07:00',
      'succeeded 2027-01-12T13:00',
    ]);
  });

  it('catches up on an occurrence that travelling east jumped over', async () => {
    const { app, clock } = await startSchedule(
      { time: '08:00' },
      '2027-01-11T05:00+01:00',
    );
    await clock.advance(2.5 * HOUR_MS);
    setTimeZone('Europe/Athens');
    await reportSystemChange(app);
    await clock.advance(3 * HOUR_MS);
    expect(await listOutcomes(app)).toEqual(['succeeded 2027-01-11T06:00']);
  });
});
