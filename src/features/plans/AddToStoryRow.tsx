import BookHeart from 'lucide-react-native/icons/book-heart';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { createPlanTarget } from '../../domain/countdownTargets';
import type { Plan } from '../../domain/records';
import { useRecords } from '../../hooks/useAppStore';
import { useStartOfToday } from '../../hooks/useTime';
import { MomentSheet } from '../story/MomentSheet';

/** Opens a prefilled moment form, unless a moment already has the plan's title and date. */
export function AddToStoryRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, emoji } = plan.data;
  const { date } = createPlanTarget(plan, useStartOfToday());
  const isInStory = useRecords('moment').some(
    ({ data }) => data.date === date && data.title === title,
  );
  return (
    <>
      {isInStory ? (
        <ListRow icon={Check} label={t('plans.inStory')} />
      ) : (
        <ListRow
          icon={BookHeart}
          label={t('plans.addToStory')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <MomentSheet initialValues={{ title, date, emoji }} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
