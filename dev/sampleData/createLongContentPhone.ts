import type { InternalAxiosRequestConfig } from 'axios';
import { millisecondsInHour } from 'date-fns/constants';
import { createAppServices } from '../../src/app/createAppServices';
import { MAX_VALUE_BYTES } from '../../src/model/limits';
import { createFakeClock } from '../fakes/clocks';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { SAMPLE_APPS } from '../fakes/sampleApps';
import { createNode, createWorkflow } from '../testing/factories';

const RUN_COUNT = 500;
const WORKFLOW_NAME =
  'Log every card payment from all my banks and check the total';
const TABLE_NAME =
  'Household expenses shared with everyone in the flat, in 2027';
const TRIGGER_LABEL =
  'Any payment alert from one of the banking apps on this phone';
const INSERT_LABEL =
  'Add the payment to the table that the whole household shares';
const REPORT_LABEL =
  'Download the complete yearly report from the accounting site';
const SHOP_NAME = 'The Neighborhood Cooperative Grocery and Hardware Emporium';
const REPORT_ITEM = JSON.stringify({ shop: SHOP_NAME, amount: 1234567.89 });

/** A JSON array just under `MAX_VALUE_BYTES`. */
function createReportBody(): string {
  const itemCount = Math.floor(
    (0.99 * MAX_VALUE_BYTES) / (REPORT_ITEM.length + 1),
  );
  return `[${Array(itemCount).fill(REPORT_ITEM).join()}]`;
}

/** Returns a fake phone with 60-character names and 500 runs, the latest of which has a 5 MB output. */
export async function createLongContentPhone(
  nowMs: number,
): Promise<FakePlatform> {
  const clock = createFakeClock(nowMs - RUN_COUNT * millisecondsInHour);
  const platform = createFakePlatform({
    clock,
    httpAdapter: async (config: InternalAxiosRequestConfig) => ({
      status: 200,
      statusText: '',
      headers: { 'content-type': 'application/json' },
      data: createReportBody(),
      config,
    }),
  });
  const services = createAppServices(platform);
  await services.start();
  const reportWorkflow = createWorkflow(
    [
      createNode('trigger.manual', 'Start'),
      createNode('http.request', REPORT_LABEL, {
        url: 'https://accounting.example/api/v2/households/42/reports/2027?format=json',
      }),
    ],
    { name: REPORT_LABEL },
  );
  const paymentWorkflow = createWorkflow(
    [
      createNode('trigger.notification', TRIGGER_LABEL, {
        packages: SAMPLE_APPS.map(({ packageName }) => packageName),
      }),
      createNode('store.insert', INSERT_LABEL, {
        table: TABLE_NAME,
        values: {
          shop: `{{${TRIGGER_LABEL}.title}}`,
          'amount including every tax and service fee': '1234567.89',
          items: '12',
        },
      }),
    ],
    { name: WORKFLOW_NAME },
  );
  await services.workflows.saveWorkflow(reportWorkflow);
  await services.workflows.saveWorkflow(paymentWorkflow);
  for (let hoursAgo = RUN_COUNT - 1; hoursAgo >= 0; hoursAgo--) {
    clock.setTime(nowMs - hoursAgo * millisecondsInHour);
    await services.runs.startRun({
      workflow: hoursAgo === 0 ? reportWorkflow : paymentWorkflow,
      triggerPayload: hoursAgo === 0 ? {} : { title: SHOP_NAME, text: '' },
      origin: 'manual',
    });
    await services.runs.waitUntilIdle();
  }
  return platform;
}
