/** Caches the result of `compute` for as long as its immutable argument lives. */
export function memoizeByIdentity<
  Argument extends object,
  Result extends object,
>(compute: (argument: Argument) => Result): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return argument => {
    let result = results.get(argument);
    if (!result) {
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}
