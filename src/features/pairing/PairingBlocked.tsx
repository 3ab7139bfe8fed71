import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useGoBack } from '../../hooks/useGoBack';
import { PairingLayout } from './PairingLayout';

/** A failure that the user cannot resolve on this screen. */
export function PairingBlocked({ reason }: { reason: 'noBackend' | 'alreadyPaired' }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isPaired = reason === 'alreadyPaired';
  return (
    <PairingLayout
      isCentered
      rings={isPaired ? 'joined' : 'apart'}
      headline={t(isPaired ? 'pairing.alreadyPairedHeadline' : 'pairing.unavailableHeadline')}
      message={t(`pairing.errors.${reason}`)}
      footer={<Button variant="secondary" label={t('common.back')} onPress={goBack} />}
    />
  );
}
