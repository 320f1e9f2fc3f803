import type { AppFeature } from '@/app/navigation/types';

export type LettersParamList = Record<never, never>;

export const lettersFeature: AppFeature<keyof LettersParamList> = { routes: {} };
