import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsPaired, selectPartnerName } from '../../store/selectors';

interface SharingGroupProps {
  isShared: boolean;
  onChange: (isShared: boolean) => void;
}

export function SharingGroup({ isShared, onChange }: SharingGroupProps) {
  const { t } = useTranslation();
  const name = useAppStore(selectPartnerName);
  const isPaired = useAppStore(selectIsPaired);
  const sharedHint = isPaired ? undefined : t('plans.form.unpairedHint');
  return (
    <ListGroup
      title={t('plans.form.visibility')}
      footnote={isShared ? sharedHint : t('plans.form.privateHint')}
    >
      <SwitchRow
        icon={isShared ? Heart : Lock}
        label={name ? t('plans.form.shareWithName', { name }) : t('plans.form.shareWithPartner')}
        value={isShared}
        onChange={onChange}
      />
    </ListGroup>
  );
}
