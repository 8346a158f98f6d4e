/** An expected failure. Screens map `code` to translated text; `message` is for developers. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}

/** Returns the code of `error` when it is one of `codes`, and otherwise `defaultCode`. */
export function getErrorCode<Code extends string>(
  error: unknown,
  codes: readonly Code[],
  defaultCode: Code,
): Code {
  return codes.find((code) => error instanceof CodedError && error.code === code) ?? defaultCode;
}
