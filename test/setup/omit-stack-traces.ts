/** Returns `module` with the functions in `functionNames` wrapped to capture no stack frames. */
export function omitStackTraces(module, functionNames: string[]) {
  const wrappers = functionNames.map((name) => [
    name,
    (...callArguments) => {
      const { stackTraceLimit } = Error;
      Error.stackTraceLimit = 0;
      try {
        return module[name](...callArguments);
      } finally {
        Error.stackTraceLimit = stackTraceLimit;
      }
    },
  ]);
  return { ...module, ...Object.fromEntries(wrappers) };
}
