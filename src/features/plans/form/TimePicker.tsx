import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import {
  addMinutes,
  convertToDateTime,
  formatTwoDigits,
  type TimeOfDay,
} from '../../../domain/timeOfDay';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useLocale';
import { NumberGrid } from './NumberGrid';

const NOON = 12;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

function TwelveHourFields({ value, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const isAfternoon = value.hour >= NOON;
  return (
    <>
      <SegmentedControl
        label={t('plans.timePicker.period')}
        options={[
          { value: 'am', label: t('plans.timePicker.am') },
          { value: 'pm', label: t('plans.timePicker.pm') },
        ]}
        value={isAfternoon ? 'pm' : 'am'}
        onChange={(period) =>
          onChange({ ...value, hour: (value.hour % NOON) + (period === 'pm' ? NOON : 0) })
        }
      />
      <NumberGrid
        label={t('plans.timePicker.hour')}
        options={isAfternoon ? HOURS.slice(NOON) : HOURS.slice(0, NOON)}
        formatOption={(hour) => String(hour % NOON || NOON)}
        value={value.hour}
        onChange={(hour) => onChange({ ...value, hour })}
      />
    </>
  );
}

/** Follows the device's 12- or 24-hour setting. The steppers reach the minutes between the options. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const { formatTime, uses24HourClock } = useFormatter();
  const timeText = formatTime(convertToDateTime(value));
  useChangeAnnouncement(timeText);

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('plans.timePicker.earlier')}
          onPress={() => onChange(addMinutes(value, -1))}
        />
        <Text variant="numeral" size={uses24HourClock ? 52 : 38} maxScale={1}>
          {timeText}
        </Text>
        <IconButton
          icon={Plus}
          label={t('plans.timePicker.later')}
          onPress={() => onChange(addMinutes(value, 1))}
        />
      </View>
      {uses24HourClock ? (
        <NumberGrid
          label={t('plans.timePicker.hour')}
          options={HOURS}
          formatOption={formatTwoDigits}
          value={value.hour}
          onChange={(hour) => onChange({ ...value, hour })}
        />
      ) : (
        <TwelveHourFields value={value} onChange={onChange} />
      )}
      <NumberGrid
        label={t('plans.timePicker.minute')}
        options={MINUTES}
        formatOption={formatTwoDigits}
        value={value.minute}
        onChange={(minute) => onChange({ ...value, minute })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
