export type FailureCode =
  'unreachable' | 'timed-out' | 'refused' | 'unreadable-answer' | 'storage';

/** Trouble outside the app, which a screen can tell the rider about. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

/** A `catch` handler that throws a library's error again as a failure. */
export function failWith(code: FailureCode): (cause: unknown) => never {
  return (cause) => {
    throw new Failure(code, cause);
  };
}

/** A `catch` handler for work that the app can do without. Bugs still throw. */
export function ignoreFailure(error: unknown): undefined {
  if (!(error instanceof Failure)) throw error;
}
