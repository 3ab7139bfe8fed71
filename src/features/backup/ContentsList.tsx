import BookHeart from 'lucide-react-native/icons/book-heart';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Images from 'lucide-react-native/icons/images';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useLocale';
import { COUNTED_RECORD_TYPES, type RecordCounts } from '../../runtime/backup/importPreview';

const ICON_BY_TYPE = {
  moment: BookHeart,
  plan: Plane,
  flower: Flower2,
  nudge: Bookmark,
  ephemeral: Images,
};

interface ContentsListProps {
  title: string;
  footnote?: string;
  startDate: CalendarDate | null;
  counts: RecordCounts;
}

export function ContentsList({ title, footnote, startDate, counts }: ContentsListProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const listedTypes = COUNTED_RECORD_TYPES.filter((type) => type === 'moment' || counts[type] > 0);
  return (
    <ListGroup title={title} footnote={footnote}>
      {startDate !== null && (
        <ListRow
          icon={CalendarHeart}
          label={t('backup.contents.startDate')}
          value={formatDate(startDate, 'full')}
        />
      )}
      {listedTypes.map((type) => (
        <ListRow
          key={type}
          icon={ICON_BY_TYPE[type]}
          label={t(`backup.contents.${type}`)}
          value={formatNumber(counts[type])}
        />
      ))}
    </ListGroup>
  );
}
