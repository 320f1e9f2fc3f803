import type { AppFeature } from '@/app/navigation/types';
import { LettersBackground } from '@/components/letters/LettersBackground';
import type { LetterValues } from '@/lib/letters/values';

import { LetterScreen } from './LetterScreen';

export type LettersParamList = {
  Letter: {
    profileId: string;
    /** The code of a letter type, such as `objection`. */
    letterType: string;
    /** Opens this finished or sent letter instead of writing a new one. */
    letterId?: string;
    /** Default answers by field name, which the user still reviews. */
    prefill?: LetterValues;
  };
};

export const lettersFeature: AppFeature<keyof LettersParamList> = {
  routes: { Letter: { component: LetterScreen } },
  Background: LettersBackground,
};
