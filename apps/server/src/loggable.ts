/** An error without its message, which for a failed query quotes the values that were bound. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { error: typeof error };
  const cause = error.cause instanceof Error ? error.cause : error;
  return {
    error: cause.constructor.name,
    code: 'code' in cause ? cause.code : undefined,
    stack: error.stack?.replace(error.message, ''),
  };
}
