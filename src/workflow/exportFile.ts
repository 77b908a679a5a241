import { z } from 'zod';
import { t } from '../i18n';
import { AppError } from '../model/appError';
import { isJsonObject, parseJson, type JsonValue } from '../model/json';
import { formatPath, readPath } from '../model/path';
import type { RunStatus } from '../model/run';
import { truncateText } from '../model/text';
import type { Workflow, WorkflowNode } from '../model/workflow';
import { getConfig, getDefinition } from '../nodes/registry';
import { describeIssue, workflowSchema } from './workflowSchema';

const FORMAT = 'cuewire.workflows';
const VERSION = 1;

const exportFileSchema = z.object({
  version: z.literal(VERSION),
  workflows: z.array(z.unknown()),
});

interface ExportedWorkflow extends Workflow {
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

function parseField<Value>(
  file: JsonValue,
  path: string[],
  schema: z.ZodType<Value>,
): Value {
  const { data, error } = schema.safeParse(readPath(file, path), {
    error: describeIssue,
  });
  if (error) {
    const issue = error.issues[0] as z.core.$ZodIssue;
    const issuePath = [...path, ...issue.path.map(String)];
    throw createFieldError(file, issuePath, issue.message);
  }
  return data;
}

/** Finds a misspelled config property, which would otherwise give way to a default unnoticed. */
function findUnknownConfigPath({ nodes }: Workflow): string[] | null {
  for (const [index, node] of nodes.entries()) {
    const name = Object.keys(node.config).find(
      key => !Object.hasOwn(getConfig(node), key),
    );
    if (name !== undefined) {
      return ['nodes', String(index), 'config', name];
    }
  }
  return null;
}

/**
 * Checks one workflow per iteration, so that the caller can let the UI run.
 * Throws an `AppError` that names the first defect.
 */
export function* parseWorkflows(
  text: string,
): Generator<{ workflow: Workflow; totalCount: number }> {
  const file = parseFileJson(text);
  if (!isJsonObject(file) || file.format !== FORMAT) {
    throw new AppError('validation.fileUnrelated');
  }
  if (typeof file.version === 'number' && file.version > VERSION) {
    throw new AppError('validation.fileNewer', { version: file.version });
  }
  const totalCount = parseField(file, [], exportFileSchema).workflows.length;
  const seenIds = new Set<string>();
  for (let index = 0; index < totalCount; index++) {
    const path = ['workflows', String(index)];
    const workflow = parseField(file, path, workflowSchema);
    const unknownPath = findUnknownConfigPath(workflow);
    if (unknownPath) {
      throw createFieldError(
        file,
        [...path, ...unknownPath],
        t('validation.file.unknownSetting'),
      );
    }
    if (seenIds.has(workflow.id)) {
      const reason = t('validation.file.duplicateId', { id: workflow.id });
      throw createFieldError(file, [...path, 'id'], reason);
    }
    seenIds.add(workflow.id);
    yield { workflow, totalCount };
  }
}

/** Returns the file's workflows, or throws an `AppError` that names the first defect. */
export function parseExportFile(text: string): Workflow[] {
  return Array.from(parseWorkflows(text), ({ workflow }) => workflow);
}
