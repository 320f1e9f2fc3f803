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
    getFieldErrorText(code) {
      // A code can name a character by its hexadecimal code point, as in `unprintable_character:1F337`.
      const [name = code, codePoint] = code.split(':');
      const text = textsByCode[name] ?? errors.invalid;
      return codePoint ? text.replace('{{character}}', String.fromCodePoint(parseInt(codePoint, 16))) : text;
    },
  };
}
