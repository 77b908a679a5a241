import type { SourceFiles } from './project';

export interface KotlinClass {
  name: string;
  qualifiedName: string;
  superclassName: string;
  /** The text of the whole file. */
  source: string;
}

/** Returns the capture groups of each match of a global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[][] {
  return [...text.matchAll(pattern)].map(match => match.slice(1));
}

/** Joins the texts without their comments, so that a check is not satisfied by disabled code. */
export function joinWithoutComments(...sources: string[]): string {
  return sources.join('\n').replace(/<!--.*?-->|^\s*\/\*.*?\*\/|^\s*\/\/[^\n]*/gms, '');
}

/** Lists the top-level classes that extend another class. */
export function findKotlinSubclasses(kotlinFiles: SourceFiles): KotlinClass[] {
  return Object.values(kotlinFiles).flatMap(fileText => {
    const source = joinWithoutComments(fileText);
    const packageName = /^package (\S+)/m.exec(source)?.[1];
    return findCaptures(source, /^class (\w+)(?:\([^)]*\))?\s*:\s*(\w+)\(/gm).map(
      ([name = '', superclassName = '']) => ({
        name,
        qualifiedName: `${packageName}.${name}`,
        superclassName,
        source,
      }),
    );
  });
}
