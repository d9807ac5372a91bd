import type { z } from 'zod';

/** Rejected input. A form shows `userMessage` beside `fieldName`. */
export class ValidationError extends Error {
  readonly fieldName: string;
  readonly userMessage: string;

  constructor(fieldName: string, userMessage: string) {
    super(`Invalid value for ${fieldName}: ${userMessage}`);
    this.fieldName = fieldName;
    this.userMessage = userMessage;
  }
}

/** Parses `input`, and throws a ValidationError for the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ValidationError(issue.path.join('.'), issue.message);
}
