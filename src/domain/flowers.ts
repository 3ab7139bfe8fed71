import type { z } from 'zod';
import { recordDataSchemas, type FlowerType } from './recordData';

export const FREE_FLOWER_TYPE: FlowerType = 'rose';

/** What the sender of a flower chooses. */
export const flowerFieldsSchema = recordDataSchemas.flower.pick({ type: true, note: true });

export type FlowerFields = z.infer<typeof flowerFieldsSchema>;
