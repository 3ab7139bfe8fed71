import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import type { CoupleData } from '../../domain/recordData';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { formatCoupleNames } from '../../i18n/coupleNames';
import { selectOwnName, selectPartnerName } from '../../store/selectors';
import { NamesSheet } from './NamesSheet';
import { StartDateSheet } from './StartDateSheet';
import { useUpdateCouple } from './useUpdateCouple';

export function CoupleSettings({ couple }: { couple: CoupleData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const names = {
    ownName: useAppStore(selectOwnName),
    partnerName: useAppStore(selectPartnerName),
  };
  const updateCouple = useUpdateCouple();
  const [openSheet, setOpenSheet] = useState<'names' | 'startDate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <ListGroup title={t('settings.groups.couple')}>
      <ListRow
        icon={UsersRound}
        label={t('settings.names.label')}
        value={formatCoupleNames(names.ownName, names.partnerName, t) || t('settings.names.none')}
        onPress={() => setOpenSheet('names')}
      />
      <ListRow
        icon={CalendarHeart}
        label={t('settings.startDate.label')}
        value={formatDate(couple.startDate, 'full')}
        onPress={() => setOpenSheet('startDate')}
      />
      <SwitchRow
        icon={CalendarPlus}
        label={t('onboarding.includesToday')}
        description={t('settings.includesTodayHint')}
        value={couple.includesToday}
        onChange={(includesToday) => updateCouple.run({ includesToday })}
      />
      {openSheet === 'names' && <NamesSheet names={names} onClose={closeSheet} />}
      {openSheet === 'startDate' && <StartDateSheet couple={couple} onClose={closeSheet} />}
    </ListGroup>
  );
}
