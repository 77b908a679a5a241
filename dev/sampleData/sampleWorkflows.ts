import type { Workflow } from '../../src/model/workflow';
import type { AppServices } from '../../src/services/appServices';
import { createNode, createWorkflow } from '../testing/factories';
import { fillTemplate } from './fillTemplate';

export const BANK_PACKAGE = 'com.example.northbank';
const MESSAGES_PACKAGE = 'com.example.messages';

function createDoorWorkflow(): Workflow {
  return createWorkflow(
    [
      createNode('trigger.webhook', 'Door sensor', { path: '/door' }),
      createNode('device.notify', 'Tell me', {
        title: 'Front door',
        text: '{{Door sensor.body.message}}',
      }),
      createNode('logic.delay', 'Wait an hour', { durationMs: 3_600_000 }),
      createNode('device.notify', 'Remind me', {
        title: 'Did you lock the door?',
      }),
    ],
    { name: 'Front door' },
  );
}

type SampleWorkflows = Record<
  'flashlight' | 'door' | 'briefing' | 'driving' | 'spending',
  Workflow
>;

/** In creation order, so the last one heads the list. */
export async function createSampleWorkflows(
  services: AppServices,
): Promise<SampleWorkflows> {
  return {
    flashlight: await fillTemplate(services, 'flashlightSwitch'),
    door: createDoorWorkflow(),
    briefing: await fillTemplate(services, 'morningBriefing', {
      Fetch: { url: 'https://weather.example/today' },
    }),
    driving: await fillTemplate(services, 'replyWhileDriving', {
      Message: { packages: [MESSAGES_PACKAGE, 'com.example.chat'] },
    }),
    spending: await fillTemplate(services, 'logSpending', {
      'Bank alert': { packages: [BANK_PACKAGE] },
    }),
  };
}
