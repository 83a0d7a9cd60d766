type Gs1ErrorCode =
  | 'unknown_ai'
  | 'invalid_length'
  | 'invalid_character'
  | 'invalid_check_digit'
  | 'invalid_month'
  | 'invalid_day'
  | 'conflicting_values'
  | 'invalid_link';

/** The reason why GS1 data was rejected, with the application identifier (AI) that it concerns. */
export class Gs1Error extends Error {
  constructor(
    readonly code: Gs1ErrorCode,
    readonly ai: string,
  ) {
    super(`GS1 data was rejected with ${code} at AI ${ai}`);
  }
}
