export type ValidationErrorCode =
  | 'cardLimit'
  | 'categoryLimit'
  | 'duplicateName'
  | 'invalidValue'
  | 'merchantLimit'
  | 'notFound'
  | 'storageLimit';

/** A change that a rule refuses. Screens translate `code`. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
  readonly code: ValidationErrorCode;

  constructor(code: ValidationErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}
