/** Gives the last result again while the arguments are the same ones. */
export function rememberLast<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || last.args.some((arg, index) => arg !== args[index])) last = { args, result: work(...args) };
    return last.result;
  };
}
