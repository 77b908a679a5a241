import { z } from 'zod';
import { t } from '../i18n';
import { AppError } from '../model/appError';
import { isJsonObject, parseJson, type JsonValue } from '../model/json';
import { MAX_IMPORT_BYTES } from '../model/limits';
import { formatPath, readPath } from '../model/path';
import type { RunStatus } from '../model/run';
import { exceedsByteCount, truncateText } from '../model/text';
import type { Workflow, WorkflowNode } from '../model/workflow';
import { getConfig, getDefinition } from '../nodes/registry';
import {
  describeIssue,
  findDuplicateIndex,
  workflowSchema,
} from './workflowSchema';

const FORMAT = 'cuewire.workflows';
const VERSION = 1;

const exportFileSchema = z.object({
  version: z.literal(VERSION),
  workflows: z.array(workflowSchema),
});

export interface ExportedWorkflow extends Workflow {
  lastRunStatus: RunStatus | null;
}

function removeCredentials(node: WorkflowNode): WorkflowNode {
  const overrides = getDefinition(node.type).getExportOverrides?.(
    getConfig(node),
  );
  return { ...node, config: { ...node.config, ...overrides } };
}

export function formatExportFile(
  workflows: ExportedWorkflow[],
  nowMs: number,
): string {
  const file = {
    format: FORMAT,
    version: VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    workflows: workflows.map(workflow => ({
      ...workflow,
      nodes: workflow.nodes.map(removeCredentials),
    })),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function parseFileJson(text: string): JsonValue {
  if (exceedsByteCount(text, MAX_IMPORT_BYTES)) {
    throw new AppError('validation.fileTooLarge');
  }
  if (text.trim() === '') {
    throw new AppError('validation.fileEmpty');
  }
  // NUL appears in UTF-16 and binary files, and never in JSON.
  if (text.includes('\0')) {
    throw new AppError('validation.fileNotUtf8');
  }
  try {
    return parseJson(text);
  } catch (error) {
    const isSyntaxError =
      error instanceof AppError && error.code === 'engine.invalidJson';
    throw isSyntaxError
      ? new AppError('validation.fileNotJson', error.parameters)
      : error;
  }
}

function createFieldError(
  file: JsonValue,
  path: string[],
  reason: string,
): AppError {
  const [, index, ...fieldPath] = path;
  if (index === undefined || fieldPath.length === 0) {
    return new AppError('validation.fileInvalid', {
      field: formatPath(path),
      reason,
    });
  }
  const name = readPath(file, ['workflows', index, 'name']);
  return new AppError('validation.fileWorkflowInvalid', {
    name:
      typeof name === 'string' && name.trim() !== ''
        ? truncateText(name, 80)
        : `#${Number(index) + 1}`,
    field: formatPath(fieldPath),
    reason,
  });
}

/** Returns the file's workflows, or throws an `AppError` that names the first defect. */
export function parseExportFile(text: string): Workflow[] {
  const file = parseFileJson(text);
  if (!isJsonObject(file) || file.format !== FORMAT) {
    throw new AppError('validation.fileUnrelated');
  }
  if (typeof file.version === 'number' && file.version > VERSION) {
    throw new AppError('validation.fileNewer', { version: file.version });
  }
  const { data, error } = exportFileSchema.safeParse(file, {
    error: describeIssue,
  });
  if (error) {
    const { path, message } = error.issues[0] as z.core.$ZodIssue;
    throw createFieldError(file, path.map(String), message);
  }
  const ids = data.workflows.map(({ id }) => id);
  const duplicateIndex = findDuplicateIndex(ids);
  if (duplicateIndex >= 0) {
    const reason = t('validation.file.duplicateId', {
      id: ids[duplicateIndex],
    });
    throw createFieldError(
      file,
      ['workflows', String(duplicateIndex), 'id'],
      reason,
    );
  }
  return data.workflows;
}
