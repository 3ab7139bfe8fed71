import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { PairingLayout } from '../PairingLayout';
import { CodeCard } from './CodeCard';

export function PendingInvitation({ caption }: { caption: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <PairingLayout
      rings="apart"
      headline={t('pairing.invite.headline')}
      message={t('pairing.invite.message')}
    >
      <CodeCard
        code={null}
        caption={caption}
        action={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
    </PairingLayout>
  );
}
