import { findCaptures, joinWithoutComments } from './parseSources';
import type { AndroidProject, SourceFiles } from './project';

const APPCOMPAT_RESOURCE_PATTERN = /\/abc_/;

/** Returns `type/name` for each resource that exists in every configuration. */
function findDefinedResources(resourceFiles: SourceFiles): string[] {
  return Object.entries(resourceFiles).flatMap(([filePath, xml]) => {
    const definitions = filePath.startsWith('values/')
      ? findCaptures(joinWithoutComments(xml), /<(string|color|style) name="([\w.]+)"/g)
      : findCaptures(filePath, /^(\w+)(?:-anydpi)?\/(\w+)\.xml$/g);
    return definitions.map(definition => definition.join('/'));
  });
}

/** Checks that each resource that XML, Kotlin or an adapter references exists. */
export function checkResources({ manifest, resourceFiles, kotlinFiles, adapterFiles }: AndroidProject): string[] {
  const xml = joinWithoutComments(manifest, ...Object.values(resourceFiles));
  const kotlin = joinWithoutComments(...Object.values(kotlinFiles));
  const typescript = joinWithoutComments(...Object.values(adapterFiles));
  const references = [
    ...findCaptures(xml, /["'>]@(\w+)\/([\w.]+)/g),
    ...findCaptures(kotlin, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ...findCaptures(typescript, /smallIcon: '(\w+)'/g).map(([name]) => ['drawable', name]),
  ].map(reference => reference.join('/'));
  const definedResources = findDefinedResources(resourceFiles);
  return [...new Set(references)]
    .filter(resource => !definedResources.includes(resource) && !APPCOMPAT_RESOURCE_PATTERN.test(resource))
    .map(resource => `The resource @${resource} does not exist`);
}
