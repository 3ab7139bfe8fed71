import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Moment } from '../../domain/records';
import { DeleteMomentSheet } from './DeleteMomentSheet';

export function MomentActions({ moment, onDeleted }: { moment: Moment; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <ListGroup>
      <ListRow
        icon={Share}
        label={t('story.form.share')}
        onPress={() => router.navigate({ pathname: '/share', params: { id: moment.id } })}
      />
      <ListRow
        icon={Trash}
        label={t('story.form.delete')}
        isDestructive
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteMomentSheet
          moment={moment}
          onDeleted={onDeleted}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ListGroup>
  );
}
