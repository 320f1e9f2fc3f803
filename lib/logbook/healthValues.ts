/** Parses measured values as people type them. The limits catch typing errors and judge nothing. */
import type { Parser } from '@/lib/input/parseResult';
import { createTextParser } from '@/lib/input/schemas';

import type { HealthKind } from './types';

export const HEALTH_KINDS = [
  'blood_pressure',
  'weight',
  'temperature',
  'pain',
  'other',
] as const satisfies HealthKind[];
export const MAX_PAIN = 10;
export const MAX_LINE_LENGTH = 80;

function createDecimalParser(
  unitPattern: RegExp,
  minimum: number,
  maximum: number,
  error: string,
): Parser<string> {
  return (text) => {
    const digits = text
      .replace(unitPattern, '')
      .trim()
      .replace(/\s*[,.]\s*/, '.');
    const number = Number(digits);
    const isValid = /^\d{1,3}(\.\d{1,2})?$/.test(digits) && number >= minimum && number <= maximum;
    return isValid ? { value: String(number) } : { error };
  };
}

const parseBloodPressure: Parser<string> = (text) => {
  const match = /^(\d{2,3})(?:\s*(?:[/:,.\\–-]|zu|over)\s*|\s+)(\d{2,3})$/i.exec(
    text.replace(/mm\s?hg|^\s*rr/gi, '').trim(),
  );
  if (!match) return { error: 'invalid_blood_pressure' };
  const [systolic, diastolic] = [Number(match[1]), Number(match[2])];
  if (systolic <= diastolic) return { error: 'blood_pressure_order' };
  const isInRange = systolic >= 50 && systolic <= 300 && diastolic >= 20 && diastolic <= 200;
  return isInRange ? { value: `${systolic}/${diastolic}` } : { error: 'invalid_blood_pressure' };
};

export const HEALTH_VALUE_PARSERS: Record<HealthKind, Parser<string>> = {
  weight: createDecimalParser(/kg|kilo(gramm?)?s?/gi, 1, 350, 'invalid_weight'),
  temperature: createDecimalParser(/[°º℃]|grad|celsius|c/gi, 30, 45, 'invalid_temperature'),
  pain: createDecimalParser(/(\/|von|of)\s*10/gi, 0, MAX_PAIN, 'invalid_pain'),
  blood_pressure: parseBloodPressure,
  other: createTextParser(MAX_LINE_LENGTH),
};

/** Returns the canonical `value` with the decimal separator of `formatNumber`. */
export function formatHealthValue(
  kind: HealthKind,
  value: string,
  formatNumber: (value: number) => string,
): string {
  return kind === 'other' || kind === 'blood_pressure' ? value : formatNumber(Number(value));
}
