import { z } from 'zod';

import {
  MAX_COUNT,
  MAX_DATE,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DATE,
} from '@/constants/limits';
import { t } from '@/constants/text';

// Numeric schemas accept typed text as well as numbers, so a form and its service share one schema.
const typedNumberSchema = z.union([z.string(), z.number()]);

/** Empty text counts as 0. */
export function createIntegerSchema(min: number, max: number) {
  return typedNumberSchema
    .refine(
      (value) => /^\s*\d*\s*$/.test(String(value)) && Number(value) >= min && Number(value) <= max,
      t('common.validation.integerRange', { min, max }),
    )
    .transform(Number);
}

function createTextSchema(max: number) {
  return z.string().trim().max(max, t('common.validation.tooLong', { max }));
}

/** Accepts a decimal comma. Empty text becomes null. */
function createCoordinateSchema(limit: number) {
  return typedNumberSchema
    .nullable()
    .transform((value) => {
      const text = String(value ?? '')
        .trim()
        .replace(',', '.')
        .replace('−', '-');
      return text === '' ? null : Number(text);
    })
    .refine(
      (value) => value === null || Math.abs(value) <= limit,
      t('common.validation.coordinateRange', { limit }),
    )
    .prefault(null);
}

function isSupportedDate(text: string): boolean {
  return text >= MIN_DATE.slice(0, text.length) && text <= MAX_DATE;
}

export const countSchema = createIntegerSchema(0, MAX_COUNT).prefault(0);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, t('common.validation.required'));
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).default('');
export const lineSchema = createTextSchema(MAX_LINE_LENGTH).default('');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');
export const daySchema = z.iso
  .date(t('common.validation.date'))
  .refine(isSupportedDate, t('common.validation.date'));
export const monthSchema = z
  .string()
  .refine(
    (text) => /^\d{4}-(0[1-9]|1[0-2])$/.test(text) && isSupportedDate(text),
    t('common.validation.month'),
  );
export const timeSchema = z.iso.time({ precision: -1, error: t('common.validation.time') });

/** Spread into an object schema, and add `.superRefine(checkCoordinatePair)`. */
export const coordinateFields = { lat: createCoordinateSchema(90), lng: createCoordinateSchema(180) };

export function checkCoordinatePair(
  { lat, lng }: { lat: number | null; lng: number | null },
  context: z.RefinementCtx,
): void {
  if ((lat === null) === (lng === null)) return;
  context.addIssue({
    code: 'custom',
    path: [lat === null ? 'lat' : 'lng'],
    message: t('common.validation.coordinatePair'),
  });
}
