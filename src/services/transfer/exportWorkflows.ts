import { format } from 'date-fns/format';
import { AppError } from '../../model/appError';
import { MAX_IMPORT_BYTES } from '../../model/limits';
import { exceedsByteCount } from '../../model/text';
import type { Workflow } from '../../model/workflow';
import type { TextDocument } from '../../platform/storage';
import { formatExportFile } from '../../workflow/exportFile';
import type { AppServices } from '../appServices';

function getFileName(workflows: readonly Workflow[], nowMs: number): string {
  const [firstWorkflow] = workflows;
  return firstWorkflow && workflows.length === 1
    ? `${firstWorkflow.name}.cuewire.json`
    : `workflows-${format(nowMs, 'yyyy-MM-dd')}.cuewire.json`;
}

/** Throws `transfer.exportTooLarge` rather than produce a file that the import would refuse. */
export function createExportDocument(
  { platform, runs }: AppServices,
  workflows: readonly Workflow[],
): TextDocument {
  const nowMs = platform.clock.now();
  const { lastRuns } = runs.state.getState();
  const content = formatExportFile(
    workflows.map(workflow => ({
      ...workflow,
      lastRunStatus: lastRuns.get(workflow.id)?.status ?? null,
    })),
    nowMs,
  );
  if (exceedsByteCount(content, MAX_IMPORT_BYTES)) {
    throw new AppError('transfer.exportTooLarge');
  }
  return {
    fileName: getFileName(workflows, nowMs),
    mimeType: 'application/json',
    content,
  };
}

export async function shareWorkflows(
  services: AppServices,
  workflows: readonly Workflow[],
): Promise<void> {
  await services.platform.documentStorage.shareDocument(
    createExportDocument(services, workflows),
  );
}

/** Resolves to `false` when the user dismisses the save dialog. */
export async function saveWorkflowsToFile(
  services: AppServices,
  workflows: readonly Workflow[],
): Promise<boolean> {
  return services.platform.documentStorage.saveDocument(
    createExportDocument(services, workflows),
  );
}
