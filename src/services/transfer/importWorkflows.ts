import { AppError } from '../../model/appError';
import { MAX_IMPORT_BYTES } from '../../model/limits';
import { normalizeText } from '../../model/text';
import type { Workflow } from '../../model/workflow';
import { createYielder } from '../../storage/yielder';
import { parseWorkflows } from '../../workflow/exportFile';
import { listResourceNames } from '../../workflow/externalResources';
import { createNameAllocator } from '../../workflow/names';
import type { AppServices } from '../appServices';

export interface ImportedApp {
  packageName: string;
  /** `null` when the app is not installed. */
  label: string | null;
}

/** A valid file, and what its workflows use outside the app. Nothing is stored yet. */
export interface ImportReview {
  fileName: string;
  /** As they will be added: a name in use is numbered. */
  workflows: Workflow[];
  apps: ImportedApp[];
  hosts: string[];
  providers: string[];
}

function numberNamesInUse(
  workflows: Workflow[],
  savedWorkflows: readonly Workflow[],
): Workflow[] {
  const savedNames = savedWorkflows.map(({ name }) => name);
  const savedKeys = new Set(savedNames.map(normalizeText));
  const allocateName = createNameAllocator([
    ...savedNames,
    ...workflows.map(({ name }) => name),
  ]);
  return workflows.map(workflow =>
    savedKeys.has(normalizeText(workflow.name))
      ? { ...workflow, name: allocateName(workflow.name) }
      : workflow,
  );
}

/**
 * Lets the user pick an export file, and checks all of it. Resolves to `null`
 * when the picker is dismissed, and rejects with the reason for a refusal.
 * @param onProgress Receives the checked share of the workflows, from 0 to 1.
 */
export async function pickImportFile(
  { platform, workflows: workflowService }: AppServices,
  onProgress?: (fraction: number) => void,
): Promise<ImportReview | null> {
  const pickedDocument = await platform.documentStorage.pickDocument();
  if (!pickedDocument) {
    return null;
  }
  if (pickedDocument.byteCount > MAX_IMPORT_BYTES) {
    throw new AppError('validation.fileTooLarge');
  }
  const text = await pickedDocument.readText().catch(error => {
    throw new AppError('transfer.fileUnreadable', { detail: String(error) });
  });
  const yieldIfBlocking = createYielder(platform.clock);
  const workflows: Workflow[] = [];
  for (const { workflow, totalCount } of parseWorkflows(text)) {
    workflows.push(workflow);
    onProgress?.(workflows.length / totalCount);
    await yieldIfBlocking();
  }
  if (workflows.length === 0) {
    throw new AppError('transfer.noWorkflows');
  }
  return {
    fileName: pickedDocument.fileName,
    workflows: numberNamesInUse(workflows, workflowService.state.getState()),
    apps: await Promise.all(
      listResourceNames(workflows, 'app').map(async packageName => ({
        packageName,
        label: await platform.installedApps.getAppLabel(packageName),
      })),
    ),
    hosts: listResourceNames(workflows, 'host'),
    providers: listResourceNames(workflows, 'provider'),
  };
}
