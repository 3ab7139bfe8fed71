import { getLocalDate } from '../../../domain/calendarDate';
import { listMoodMatches, type MoodField, type MoodValue } from '../../../domain/moods';
import { useAppStore } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useTime';
import { selectMood, selectPartnerDate } from '../../../store/moodSelectors';

interface TodaysMoods {
  ownValue: MoodValue | null;
  partnerValue: MoodValue | null;
  isMatch: boolean;
}

/** Returns each partner's choice for the date in their own time zone. */
export function useTodaysMoods(field: MoodField): TodaysMoods {
  const now = useNow();
  const own = useAppStore((store) => selectMood(store, 'own', getLocalDate(now))?.data);
  const partner = useAppStore(
    (store) => selectMood(store, 'partner', selectPartnerDate(store, now))?.data,
  );
  return {
    ownValue: own?.[field] ?? null,
    partnerValue: partner?.[field] ?? null,
    isMatch: listMoodMatches(own, partner).some((match) => match.field === field),
  };
}
