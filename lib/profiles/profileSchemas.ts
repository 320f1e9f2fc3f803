import { z } from 'zod';

import { parsePostcode } from '@/lib/input/parsers';
import { createOptionalSchema, displayNameSchema, parsePastDate } from '@/lib/input/schemas';
import {
  zCareLevel,
  zInsuranceType,
  zLivingSituation,
  zRelation,
  zTopic,
} from '@/services/api/generated/zod.gen';

export const onboardingSchema = z.object({
  relation: zRelation.nullable(),
  displayName: displayNameSchema,
  careLevel: zCareLevel.nullable(),
  postcode: createOptionalSchema(parsePostcode),
  livingSituation: zLivingSituation.nullable(),
});

export const profileSchema = onboardingSchema.extend({
  careLevelStartDate: createOptionalSchema(parsePastDate),
  birthDate: createOptionalSchema(parsePastDate),
  insuranceType: zInsuranceType.nullable(),
  hasBeihilfe: z.boolean(),
  topics: z.array(zTopic),
});

export type OnboardingInput = z.input<typeof onboardingSchema>;
export type ProfileInput = z.input<typeof profileSchema>;
