import { translations } from '@/constants/translations';
import { getErrorCode } from '@/services/api/errors';

import { useFormat } from './useFormat';

interface ErrorTexts {
  getErrorText: (error: unknown) => string;
  getFieldErrorText: (code: string) => string;
}

/** Turns errors and error codes into the user's words. */
export function useErrorText(): ErrorTexts {
  const { errors } = useFormat().localize(translations);
  const textsByCode: Record<string, string> = errors;
  return {
    getErrorText: (error) => textsByCode[getErrorCode(error)] ?? errors.unknown,
    getFieldErrorText: (code) => textsByCode[code] ?? errors.invalid,
  };
}
