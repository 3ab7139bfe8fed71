import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NewStorySheet } from './NewStorySheet';
import { PairingLayout } from './PairingLayout';

export function PartnerQuestion({ onSamePartner }: { onSamePartner: () => void }) {
  const { t } = useTranslation();
  const [isConfirmingNewStory, setIsConfirmingNewStory] = useState(false);
  return (
    <PairingLayout
      rings="waiting"
      headline={t('pairing.partnerQuestion.headline')}
      message={t('pairing.partnerQuestion.message')}
    >
      <ListGroup>
        <ListRow
          icon={HeartHandshake}
          label={t('pairing.partnerQuestion.same')}
          description={t('pairing.partnerQuestion.sameDescription')}
          onPress={onSamePartner}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Sparkles}
          label={t('pairing.partnerQuestion.new')}
          description={t('pairing.partnerQuestion.newDescription')}
          onPress={() => setIsConfirmingNewStory(true)}
        />
      </ListGroup>
      {isConfirmingNewStory && <NewStorySheet onClose={() => setIsConfirmingNewStory(false)} />}
    </PairingLayout>
  );
}
