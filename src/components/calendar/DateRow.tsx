import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useLocale';
import type { DateStyle } from '../../i18n/formatter';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Calendar, type CalendarProps } from './Calendar';

interface DateRowProps extends CalendarProps {
  label: string;
  value: CalendarDate;
  dateStyle?: DateStyle;
}

/** A row that opens a calendar in a sheet. Choosing a day closes the sheet. */
export function DateRow({ label, value, onChange, dateStyle = 'full', ...range }: DateRowProps) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <ListRow
        icon={CalendarIcon}
        label={label}
        value={formatDate(value, dateStyle)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Calendar value={value} onChange={selectDate} {...range} />
        </Sheet>
      )}
    </>
  );
}
