import * as v from 'valibot';
import { Refusal } from './refusal';

/** Words for the checks that were given no message of their own. */
function complaint(issue: v.BaseIssue<unknown>): string {
  const bound = String(issue.requirement);
  if (issue.expected === 'never') return 'is not a known field';
  if (issue.input === undefined) return 'is missing';
  if (issue.expected === 'Object') return 'must be an object';
  switch (issue.type) {
    case 'non_empty':
      return 'must not be empty';
    case 'max_length':
      return `must have at most ${bound} ${Array.isArray(issue.input) ? 'rows' : 'characters'}`;
    case 'min_value':
      return `must be at least ${bound}`;
    case 'max_value':
      return `must be at most ${bound}`;
    case 'integer':
      return 'must be a whole number';
    case 'string':
    case 'number':
    case 'boolean':
      return `must be a ${issue.type}`;
    case 'array':
      return 'must be an array';
    default:
      return issue.expected
        ? `must be ${issue.expected.replace(/[()]/g, '').replaceAll(' | ', ' or ')}`
        : 'is not valid';
  }
}

/**
 * Checks input against a schema, and names the row and field of its first
 * fault. A check's own message follows the field's name: `must be a date`.
 *
 * @param subject What to call the input when no one field is at fault.
 */
export function validate<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  subject: string,
): { value: v.InferOutput<Schema> } | { error: Refusal } {
  const result = v.safeParse(schema, input, {
    abortEarly: true,
    message: complaint,
  });
  if (result.success) return { value: result.output };

  const [issue] = result.issues;
  const keys = issue.path?.map(({ key }) => key) ?? [];
  const [first, ...rest] = keys;
  const error = new Refusal(
    typeof first === 'number'
      ? `Row ${first + 1}: ${rest.join('.') || 'it'} ${issue.message}`
      : `${keys.join('.') || subject} ${issue.message}`,
  );
  return { error };
}
