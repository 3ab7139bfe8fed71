import type { PlanKind } from '../../../domain/recordData';

/** The first of each kind is its default. */
export const EMOJI_SUGGESTIONS = {
  plan: ['🥂', '🏖️', '🎁', '🎶', '🎬'],
  reunion: ['✈️', '🚆', '🏡', '🌸', '🥂'],
} as const satisfies Record<PlanKind, readonly string[]>;
