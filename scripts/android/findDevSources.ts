import path from 'node:path';

/** Returns those of a source map's `sourcePaths` that are inside `projectDirectory`/dev. */
export function findDevSources(sourcePaths: string[], projectDirectory: string): string[] {
  const devDirectory = path.join(projectDirectory, 'dev', path.sep);
  return sourcePaths.filter(sourcePath => path.resolve(projectDirectory, sourcePath).startsWith(devDirectory));
}
