import type { InternalAxiosRequestConfig } from 'axios';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { set } from 'date-fns/set';
import { createAppServices } from '../../src/app/createAppServices';
import type { JsonObject } from '../../src/model/json';
import { MAX_EXECUTION_MS } from '../../src/model/limits';
import type { Workflow } from '../../src/model/workflow';
import { createNotificationPayload } from '../../src/nodes/trigger/notification';
import { createSchedulePayload } from '../../src/nodes/trigger/schedule';
import type { IncomingNotification } from '../../src/platform/notifications';
import { createFakeClock } from '../fakes/clocks';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { BANK_PACKAGE, createSampleWorkflows } from './sampleWorkflows';

/** Invented. One entry per day, ending with yesterday. */
const PURCHASES_BY_DAY = [
  ['18.40 at Corner Books', '6.80 at City Rail'],
  ['64.15 at Green Grocer'],
  ['4.20 at Cafe'],
  ['52.00 at Fuel Stop', '23.90 at Noodle Bar'],
  ['39.99 at Hardware Hub'],
  ['6.80 at City Rail'],
  ['12.50 at Bakery', '9.60 at Juice Stand'],
  ['88.30 at Green Grocer', '24.00 at Cinema'],
  ['31.75 at Pharmacy'],
  ['45.00 at Bike Repair', '4.20 at Cafe'],
  ['14.00 at Deli'],
  ['58.00 at Shoe Store', '6.80 at City Rail'],
  ['38.00 at Power Co', '31.12 at Green Grocer'],
];
const FORECAST = 'Bright and cold until noon, then light rain. High of 7°C.';
const RESPONSE_DELAY_MS = 640;
const DOOR_PAYLOAD = {
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: { message: 'The door was opened' },
  query: {},
};

/**
 * Returns a fake phone on which the real app has run the sample workflows
 * until `nowMs`. One run is still waiting.
 * @param dayCount Days of history before today, from 3 to 13.
 */
export async function createSamplePhone(
  nowMs: number,
  dayCount = PURCHASES_BY_DAY.length,
): Promise<FakePlatform> {
  const clock = createFakeClock(nowMs - (dayCount + 1) * millisecondsInDay);
  let responseDelayMs = RESPONSE_DELAY_MS;
  const platform = createFakePlatform({
    clock: {
      ...clock,
      // Each reading advances the clock, so that steps and runs have a duration.
      now() {
        clock.setTime(clock.now() + 1);
        return clock.now();
      },
    },
    async httpAdapter(config: InternalAxiosRequestConfig) {
      clock.setTime(clock.now() + responseDelayMs);
      return {
        status: 200,
        statusText: '',
        headers: {},
        data: FORECAST,
        config,
      };
    },
  });
  const services = createAppServices(platform);
  await services.start();
  await services.ai.testKey('gemini', 'sample-key-4f2a');
  await services.webhooks.setEnabled(true);
  const workflows = await createSampleWorkflows(services);
  for (const workflow of Object.values(workflows)) {
    await services.workflows.saveWorkflow(workflow);
  }
  const { flashlight, door, briefing, driving, spending } = workflows;

  function setTimeOfDay(daysAgo: number, hours: number, minutes: number): void {
    clock.setTime(set(nowMs - daysAgo * millisecondsInDay, { hours, minutes }));
  }

  async function executeRun(
    workflow: Workflow,
    triggerPayload: JsonObject,
  ): Promise<string> {
    const runId = await services.runs.startRun({
      workflow,
      triggerPayload,
      origin: workflow === flashlight ? 'test' : 'trigger',
    });
    await services.runs.waitUntilIdle();
    return runId;
  }

  function receivePayload(fields: Partial<IncomingNotification>): JsonObject {
    return createNotificationPayload(
      platform.notificationListener.receiveNotification(fields),
    );
  }

  async function logPurchase(purchase: string): Promise<void> {
    const text = `Spent ${purchase}`;
    await executeRun(
      spending,
      receivePayload({
        packageName: BANK_PACKAGE,
        title: 'Card payment',
        text,
      }),
    );
  }

  async function runBriefing(daysAgo: number): Promise<void> {
    setTimeOfDay(daysAgo, 7, 30);
    responseDelayMs = daysAgo === 3 ? MAX_EXECUTION_MS + 1 : RESPONSE_DELAY_MS;
    platform.phone.setState({ isConnected: daysAgo !== 1 });
    await executeRun(briefing, createSchedulePayload(clock.now()));
  }

  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    await runBriefing(daysAgo);
    for (const [index, purchase] of PURCHASES_BY_DAY.at(-daysAgo)!.entries()) {
      setTimeOfDay(daysAgo, 12 + 5 * index, (daysAgo * 17) % 60);
      await logPurchase(purchase);
    }
  }
  setTimeOfDay(1, 18, 20);
  await executeRun(driving, receivePayload({ text: 'Are you on your way?' }));
  setTimeOfDay(1, 19, 4);
  await services.runs.cancelRun(await executeRun(door, DOOR_PAYLOAD));
  clock.setTime(nowMs - 50 * millisecondsInMinute);
  await executeRun(flashlight, {});
  clock.setTime(nowMs - 22 * millisecondsInMinute);
  await executeRun(door, DOOR_PAYLOAD);
  clock.setTime(nowMs - 4 * millisecondsInMinute);
  await logPurchase('42.50 at Cafe');

  // Enabled last, so that the live triggers add no run of their own.
  await services.workflows.setEnabled(spending.id, true);
  await services.workflows.setEnabled(door.id, true);
  clock.setTime(nowMs);
  return platform;
}
