import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useFormatter } from '../../../hooks/useLocale';
import { TimeZonePicker, type TimeZonePickerProps } from './TimeZonePicker';

export function TimeZoneRow({ value, onChange }: TimeZonePickerProps) {
  const { t } = useTranslation();
  const { formatCity } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Globe}
        label={t('plans.form.timeZone')}
        value={formatCity(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('plans.form.timeZone')}
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <TimeZonePicker value={value} onChange={selectTimeZone} />
        </Sheet>
      )}
    </>
  );
}
