import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isJsonObject, parseJson, type JsonObject } from '../../src/model/json';
import type { Workflow } from '../../src/model/workflow';
import { parseExportFile } from '../../src/workflow/exportFile';

const USAGE =
  'Usage: npm run -s workflow:run -- FILE [--payloads FILE] [--ai-key KEY]';

interface RunnerInput {
  workflows: Workflow[];
  triggerPayloads: JsonObject[];
  aiKey: string | undefined;
}

/** npm runs a script in the package root, and puts the caller's directory in `INIT_CWD`. */
function readTextFile(path: string): string {
  return readFileSync(resolve(process.env.INIT_CWD ?? '', path), 'utf8');
}

function readPayloads(path: string): JsonObject[] {
  const payloads = parseJson(readTextFile(path));
  if (!Array.isArray(payloads) || !payloads.every(isJsonObject)) {
    throw new Error(`--payloads: ${path} must hold a JSON array of objects.`);
  }
  return payloads;
}

/** Parses the command line and the files that it names. */
export function readInput(args: string[]): RunnerInput {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { payloads: { type: 'string' }, 'ai-key': { type: 'string' } },
  });
  const [exportPath] = positionals;
  if (exportPath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  return {
    workflows: parseExportFile(readTextFile(exportPath)),
    triggerPayloads:
      values.payloads === undefined ? [{}] : readPayloads(values.payloads),
    aiKey: values['ai-key'],
  };
}
