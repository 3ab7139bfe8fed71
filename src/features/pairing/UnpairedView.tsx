import { useRouter } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../theme/tokens';
import { PairingBenefits } from './PairingBenefits';
import { PairingLayout } from './PairingLayout';
import { usePairingState } from './usePairing';

/** The Partner tab without a partner. `children` follow its own content. */
export function UnpairedView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const router = useRouter();
  const status = usePairingState((state) => state.status);
  const hasInviteExpired = usePairingState(({ notice }) => notice === 'inviteExpired');
  if (status === 'paired') return null;

  return (
    <PairingLayout
      isCentered
      rings={status === 'unpaired' ? 'apart' : 'waiting'}
      headline={t(`pairing.tab.${status}.headline`)}
      message={t(`pairing.tab.${status}.message`)}
      header={<ScreenHeader title={t('common.tabs.partner')} />}
    >
      {status === 'none' && <PairingBenefits />}
      {hasInviteExpired && <Notice icon={Hourglass} message={t('pairing.tab.expired')} />}
      <View style={styles.actions}>
        <Button
          label={t(status === 'waiting' ? 'pairing.tab.showCode' : 'pairing.tab.createCode')}
          onPress={() => router.navigate('/invite')}
        />
        <Button
          variant="secondary"
          label={t('pairing.tab.enterCode')}
          onPress={() => router.navigate('/pair')}
        />
      </View>
      <IconNote icon={LockKeyhole} message={t('pairing.tab.privacy')} />
      {children}
    </PairingLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md } });
