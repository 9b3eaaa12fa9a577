// Responses are validated with zod: a list can hold 500,000 rows, and yup would block the event loop on it.
import { z } from 'zod';

export const NUMERIC_ID_PATTERN = /^[1-9]\d{0,14}$/;

export const remoteId = z.union([z.int().transform(String), z.string().min(1)]);

/** A number that may arrive as a string. */
export const numeric = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(?:\.\d+)?$/)
    .transform(Number),
]);

export const secondsTime = numeric.transform((seconds) => Math.round(seconds * 1000));

export const isoTime = z.string().transform(Date.parse).pipe(z.number());

/** A descriptive field. If it is missing or malformed, the article is kept without it. */
export function defaultToNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

export const optionalText = defaultToNull(z.string());

/** Missing text is empty. */
export const text = optionalText.transform((value) => value ?? '');

/** The feed id of an item. A page saved from the web has none, and gets one that no tree lists. */
export const streamOrigin = z
  .object({ streamId: z.string().optional() })
  .optional()
  .transform((origin) => origin?.streamId ?? 'web');

export function isImageType(mimeType: string | null): boolean {
  return mimeType?.startsWith('image') ?? false;
}
