import path from 'node:path';
import { findCaptures, findKotlinSubclasses, type KotlinClass } from './parseSources';
import type { AndroidProject } from './project';

const KOTLIN_PRIMITIVE_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };
const LIFECYCLE_SIGNATURES = ['initialize()', 'invalidate()'];

/** Returns each abstract method as `name(KotlinType, …)`. */
function findSpecSignatures(javaSource: string): string[] {
  return findCaptures(javaSource, /abstract \S+ (\w+)\(([^)]*)\);/g).map(([name, parameters = '']) => {
    const types = findCaptures(parameters, /(@Nullable )?(\w+) \w+/g).map(
      ([nullable, type = '']) => (KOTLIN_PRIMITIVE_TYPES[type] ?? type) + (nullable ? '?' : ''),
    );
    return `${name}(${types.join(', ')})`;
  });
}

/** Returns the overrides at the first indentation level, which excludes those of nested objects. */
function findOverrideSignatures(kotlinSource: string): string[] {
  return findCaptures(kotlinSource, /^ {4}override fun (\w+)\(([^)]*)\)/gm).map(
    ([name, parameters = '']) => `${name}(${findCaptures(parameters, /:\s*([\w?]+)/g).join(', ')})`,
  );
}

function compareSignatures(moduleClass: KotlinClass, javaSource: string): string[] {
  const { name, superclassName, source } = moduleClass;
  const specSignatures = findSpecSignatures(javaSource);
  const overrideSignatures = findOverrideSignatures(source);
  return [
    ...specSignatures
      .filter(signature => !overrideSignatures.includes(signature))
      .map(signature => `${name} does not override ${signature}`),
    ...overrideSignatures
      .filter(signature => ![...specSignatures, ...LIFECYCLE_SIGNATURES].includes(signature))
      .map(signature => `${name} overrides ${signature}, which ${superclassName} lacks`),
  ];
}

/** Checks that one registered Kotlin module implements each generated spec exactly. */
export function checkModules({ kotlinFiles, specFiles }: AndroidProject): string[] {
  const kotlinClasses = findKotlinSubclasses(kotlinFiles);
  const packageSource = kotlinClasses.find(({ name }) => name === 'CuewirePackage')?.source ?? '';
  const specNames = Object.keys(specFiles).map(filePath => path.basename(filePath, '.java'));

  const specErrors = Object.entries(specFiles).flatMap(([filePath, javaSource]) => {
    const specName = path.basename(filePath, '.java');
    const moduleClass = kotlinClasses.find(({ superclassName }) => superclassName === specName);
    if (!moduleClass) {
      return [`No Kotlin class extends ${specName}`];
    }
    const errors = compareSignatures(moduleClass, javaSource);
    if (!packageSource.includes(`${specName}.NAME to ::${moduleClass.name},`)) {
      errors.push(`CuewirePackage does not register ${moduleClass.name} as ${specName}.NAME`);
    }
    return errors;
  });
  const orphanErrors = kotlinClasses
    .filter(({ superclassName }) => superclassName.endsWith('Spec') && !specNames.includes(superclassName))
    .map(({ name, superclassName }) => `${name} extends ${superclassName}, which codegen does not emit`);
  return [...specErrors, ...orphanErrors];
}
