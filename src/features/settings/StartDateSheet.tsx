import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Calendar } from '../../components/calendar/Calendar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { CoupleData } from '../../domain/recordData';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { selectIsPaired } from '../../store/selectors';
import { StartDateSummary } from '../onboarding/StartDateSummary';
import { useUpdateCouple } from './useUpdateCouple';

export function StartDateSheet({ couple, onClose }: { couple: CoupleData; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const isPaired = useAppStore(selectIsPaired);
  const [startDate, setStartDate] = useState(couple.startDate);
  const updateCouple = useUpdateCouple(onClose);
  return (
    <Sheet
      title={t('settings.startDate.label')}
      hasUnsavedInput={startDate !== couple.startDate}
      onClose={onClose}
      footer={
        <>
          <StartDateSummary couple={{ ...couple, startDate }} />
          <Button
            label={t('common.save')}
            isLoading={updateCouple.isPending}
            onPress={() => updateCouple.run({ startDate })}
          />
        </>
      }
    >
      {isPaired && <Text tone="muted">{t('settings.startDate.pairedHint')}</Text>}
      <Calendar value={startDate} onChange={setStartDate} maxDate={today} />
    </Sheet>
  );
}
