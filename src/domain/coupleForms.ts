import { z } from 'zod';
import { recordDataSchemas } from './recordData';
import { nameSchema } from './text';

export const namesFormSchema = z.object({ ownName: nameSchema, partnerName: nameSchema });

export const onboardingFormSchema = recordDataSchemas.couple.extend(namesFormSchema.shape);

export type OnboardingFormValues = z.infer<typeof onboardingFormSchema>;
