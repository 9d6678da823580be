/** The error at the bottom of a chain of causes. Those above a failed query quote its parameters. */
export function innermost(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner ? innermost(inner) : error;
}

export const inOneLine = (error: unknown): string => innermost(error).message.replace(/\s+/g, " ");
