import { Gs1Error, type Gs1Label, parseGs1, removeSymbologyPrefix } from '@/lib/gs1';

import { type LabelTarget, parseLabelCode } from './label-code';

export interface ParsedScan {
  /** The scanned or typed text, without surrounding spaces and the symbology identifier. */
  code: string;
  label?: LabelTarget;
  gs1?: Gs1Label;
  /** The code looks like GS1 data but breaks its rules. It can still match a record as plain text. */
  isMalformedGs1?: boolean;
}

export function parseScan(input: string): ParsedScan {
  const text = input.trim();
  const code = removeSymbologyPrefix(text);
  try {
    return { code, label: parseLabelCode(code), gs1: parseGs1(text) };
  } catch (error) {
    if (error instanceof Gs1Error) return { code, isMalformedGs1: true };
    throw error;
  }
}
