import type { AppFeature } from '@/app/navigation/types';

export type AssessmentParamList = Record<never, never>;

export const assessmentFeature: AppFeature<keyof AssessmentParamList> = { routes: {} };
