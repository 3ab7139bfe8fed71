import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Duration } from 'luxon';
import { useTranslation } from 'react-i18next';
import { INVITE_TTL_MS } from '../../../../contract/limits';
import { Button } from '../../../components/Button';
import { IconNote } from '../../../components/IconNote';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { buildPairingLink, formatPairingCode } from '../../../domain/pairingCode';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { PairingLayout } from '../PairingLayout';
import { CancelInvitationButton } from './CancelInvitationButton';
import { CodeCard } from './CodeCard';
import { WaitingIndicator } from './WaitingIndicator';

function CopyButton({ code }: { code: string }) {
  const { t } = useTranslation();
  const { clipboard } = useRuntime().services;
  const showToast = useToast();
  const copyCode = useAction(() => clipboard.writeText(formatPairingCode(code)), {
    onSuccess: () => showToast(t('pairing.invite.copied')),
  });
  return (
    <Button
      variant="link"
      size="compact"
      icon={Copy}
      label={t('common.copy')}
      onPress={copyCode.run}
    />
  );
}

function InvitationFooter({ code }: { code: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { shareSheet } = useRuntime().services;
  // The text also holds the code, because a messenger may not make the link tappable.
  const values = { link: buildPairingLink(code), code: formatPairingCode(code) };
  const shareInvitation = useAction(() =>
    shareSheet.shareText(t('pairing.invite.shareText', values)),
  );
  return (
    <>
      <WaitingIndicator />
      <Button label={t('pairing.invite.share')} onPress={shareInvitation.run} />
      <Button
        variant="plain"
        label={t('pairing.invite.enterInstead')}
        onPress={() => router.replace('/pair')}
      />
    </>
  );
}

export function OpenInvitation({ code, remainingMs }: { code: string; remainingMs: number }) {
  const { t } = useTranslation();
  // The expiry is server time, so a slow device clock could otherwise show more than 24 hours.
  const remainingTime = Duration.fromMillis(Math.min(remainingMs, INVITE_TTL_MS - 1));
  const { hours, minutes } = remainingTime.shiftTo('hours', 'minutes', 'seconds');
  return (
    <PairingLayout
      rings="waiting"
      headline={t('pairing.invite.headline')}
      message={t('pairing.invite.message')}
      header={<ScreenHeader navigation="close" trailing={<CancelInvitationButton />} />}
      footer={<InvitationFooter code={code} />}
    >
      <CodeCard
        code={code}
        caption={t('pairing.invite.expiresIn', { hours, minutes })}
        action={<CopyButton code={code} />}
      />
      <IconNote icon={LockKeyhole} message={t('pairing.invite.secret')} />
    </PairingLayout>
  );
}
