import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { convertToDateTime, type TimeOfDay } from '../../../domain/timeOfDay';
import { useFormatter } from '../../../hooks/useLocale';
import { TimePicker } from './TimePicker';

interface TimeRowProps {
  value: TimeOfDay;
  description?: string;
  onChange: (value: TimeOfDay) => void;
}

export function TimeRow({ value, description, onChange }: TimeRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={Clock}
        label={t('plans.form.time')}
        description={description}
        value={formatTime(convertToDateTime(value))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('plans.form.time')}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <TimePicker value={value} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
