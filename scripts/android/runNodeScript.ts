import { execFileSync } from 'node:child_process';

/** Runs a Node script with this process's output streams. Throws when it fails. */
export function runNodeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [scriptPath, ...args], { stdio: 'inherit' });
}
