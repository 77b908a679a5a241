import { createAppServices } from '../../src/app/createAppServices';
import { AI_PROVIDERS } from '../../src/model/aiProvider';
import { AppError } from '../../src/model/appError';
import { getErrorMessage } from '../../src/i18n/getErrorMessage';
import { createValidationContext } from '../../src/services/validationContext';
import { getRunRefusal } from '../../src/workflow/validateWorkflow';
import { createSystemClock } from '../fakes/clocks';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { nodeHttpAdapter } from '../node/nodeHttpAdapter';
import { readInput } from './readInput';

const platform = createFakePlatform({
  clock: createSystemClock(),
  httpAdapter: nodeHttpAdapter,
});

async function runFirstWorkflow(args: string[]): Promise<void> {
  const { workflows, triggerPayloads, aiKey } = readInput(args);
  const services = createAppServices(platform);
  await services.start();
  if (aiKey !== undefined) {
    for (const provider of AI_PROVIDERS) {
      await services.ai.saveKey(provider, aiKey);
    }
  }

  const [workflow] = await services.workflows.addWorkflows(workflows);
  if (!workflow) {
    throw new Error('The file holds no workflow.');
  }
  const refusal = getRunRefusal(
    workflow,
    createValidationContext(services.secrets.state.getState()),
  );
  if (refusal !== null) {
    throw new Error(refusal);
  }

  for (const triggerPayload of triggerPayloads) {
    // A reply needs its notification to be active on the phone.
    if (typeof triggerPayload.key === 'string') {
      platform.notificationListener.receiveNotification({
        key: triggerPayload.key,
        canReply: triggerPayload.canReply !== false,
      });
    }
    const runId = await services.runs.startRun({
      workflow,
      origin: 'trigger',
      triggerPayload,
    });
    console.log(JSON.stringify(await services.runs.waitForRun(runId)));
  }
}

function reportError(error: Error): void {
  console.error(
    error instanceof AppError ? getErrorMessage(error) : error.message,
  );
  process.exitCode = 1;
}

/** Lets Node exit by itself, because `process.exit` would cut off piped output. */
async function stopApp(): Promise<void> {
  await platform.killProcess();
  await platform.alarmScheduler.setAlarm(null);
}

runFirstWorkflow(process.argv.slice(2)).catch(reportError).finally(stopApp);
