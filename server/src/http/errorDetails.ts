/** Returns the `code` that Node.js, pg and nodemailer set on their errors. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** Returns the class, code and stack frames of `error`. Its message can quote a credential or an address. */
export function formatErrorForLog(error: unknown): string {
  if (!(error instanceof Error)) return `thrown ${typeof error}`;
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  return [`${error.constructor.name} ${getErrorCode(error) ?? ''}`.trim(), ...frames].join('\n');
}
