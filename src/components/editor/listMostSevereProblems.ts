import type { Problem } from '../../workflow/validateWorkflow';

/** Lists the errors or, when there is none, the warnings. */
export function listMostSevereProblems(
  problems: readonly Problem[],
): readonly Problem[] {
  const errors = problems.filter(({ severity }) => severity === 'error');
  return errors.length > 0 ? errors : problems;
}
