import { object, string, ValidationError, type ObjectSchema, type StringSchema } from 'yup';

import {
  findUnknownToken,
  findUrlTemplateError,
  SHARE_ACTION_KINDS,
  type ShareActionContent,
} from './shareTemplates';

export const MAX_ACTION_FILE_BYTES = 1024 * 1024;
export const MAX_ACTIONS_PER_FILE = 200;
const MAX_NAME_LENGTH = 60;
const MAX_SUBJECT_LENGTH = 300;
const MAX_TEMPLATE_LENGTH = 5000;

type ActionErrorCode =
  | 'kind'
  | 'notText'
  | 'name'
  | 'template'
  | 'tooLong'
  | 'unknownToken'
  | NonNullable<ReturnType<typeof findUrlTemplateError>>;

type DescribeError = (code: ActionErrorCode, values?: { max?: number; token?: string }) => string;

/** One entry of a file: an action, or the reason why it is not one. */
export type ImportEntry = { action: ShareActionContent } | { name: string; error: string };

/** The rules of the editor, which imported actions must pass too. */
export function createActionSchema(describeError: DescribeError): ObjectSchema<ShareActionContent> {
  const createTextSchema = (max: number): StringSchema =>
    // yup's own `trim` throws on an array or object.
    string()
      .typeError(describeError('notText'))
      .transform((value: unknown) => (typeof value === 'string' ? value.trim() : value))
      .max(max, describeError('tooLong', { max }));
  const createTemplateSchema = (max: number): StringSchema =>
    createTextSchema(max).test('tokens', (value, context) => {
      const token = findUnknownToken(value ?? '');
      return (
        token === undefined ||
        context.createError({ message: () => describeError('unknownToken', { token }) })
      );
    });

  return object({
    kind: string()
      .typeError(describeError('kind'))
      .oneOf(SHARE_ACTION_KINDS, describeError('kind'))
      .default('url'),
    name: createTextSchema(MAX_NAME_LENGTH).required(describeError('name')),
    subject: createTemplateSchema(MAX_SUBJECT_LENGTH).ensure().defined(),
    template: createTemplateSchema(MAX_TEMPLATE_LENGTH)
      .required(describeError('template'))
      .test('scheme', (value, context) => {
        const code = value && context.parent.kind === 'url' ? findUrlTemplateError(value) : undefined;
        return code === undefined || context.createError({ message: describeError(code) });
      }),
  });
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseRecords(text: string): Record<string, unknown>[] | null {
  try {
    const records: unknown[] = [JSON.parse(text)].flat();
    return records.every(isRecord) && records.some((record) => 'template' in record) ? records : null;
  } catch {
    return null;
  }
}

/** Parses a JSON file that holds one action or a list of them. */
export function parseActionFile(
  text: string,
  schema: ObjectSchema<ShareActionContent>,
): ImportEntry[] | 'notActions' | 'tooManyActions' {
  const records = parseRecords(text);
  if (records === null) return 'notActions';
  if (records.length > MAX_ACTIONS_PER_FILE) return 'tooManyActions';

  return records.map(({ kind, name, subject, template }) => {
    try {
      return { action: schema.validateSync({ kind, name, subject, template }) };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { name: typeof name === 'string' ? name.slice(0, MAX_NAME_LENGTH) : '', error: error.message };
    }
  });
}
