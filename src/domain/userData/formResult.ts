import type {z} from 'zod';

/** `errors` has a key only for a field that is invalid. */
export type FormResult<Draft, Errors> =
  {isValid: true; draft: Draft} | {isValid: false; errors: Errors};

export type NameErrorCode = 'required' | 'tooLong';

export function getNameErrorCode(issue: z.core.$ZodIssue): NameErrorCode {
  return issue.code === 'too_big' ? 'tooLong' : 'required';
}
