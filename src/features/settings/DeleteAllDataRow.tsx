import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsPaired } from '../../store/selectors';
import { LinkRow } from './LinkRow';

/** Deleting the couple makes the root layout replace Settings with Onboarding. */
export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const isPaired = useAppStore(selectIsPaired);
  const deleteAllData = useAction(useRuntime().deleteAllData);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        label={t('settings.deleteAll.label')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          isDestructive
          isPending={deleteAllData.isPending}
          onConfirm={deleteAllData.run}
          onClose={() => setIsConfirming(false)}
        >
          {isPaired && <Text tone="muted">{t('settings.deleteAll.pairedMessage')}</Text>}
          <ListGroup>
            <LinkRow icon={Download} label={t('settings.deleteAll.exportFirst')} href="/export" />
          </ListGroup>
        </ConfirmationSheet>
      )}
    </>
  );
}
