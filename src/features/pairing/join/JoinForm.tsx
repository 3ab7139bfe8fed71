import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconNote } from '../../../components/IconNote';
import { Notice } from '../../../components/Notice';
import { MAX_NAME_LENGTH } from '../../../domain/text';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectIsOnboarded, selectOwnName } from '../../../store/selectors';
import type { PairingOptions } from '../../../sync/pairing/pairingAttempt';
import { PairingLayout } from '../PairingLayout';
import { usePairingState } from '../usePairing';
import { CodeField } from './CodeField';
import { useJoinForm } from './useJoinForm';

interface JoinFormProps {
  /** Fills the field. Joining still requires a press of the button. */
  linkedCode: string | null;
  options: PairingOptions;
}

export function JoinForm({ linkedCode, options }: JoinFormProps) {
  const { t } = useTranslation();
  const isOnboarded = useAppStore(selectIsOnboarded);
  const hasOwnName = useAppStore(selectOwnName) !== '';
  // Submitting saves the name, which must not remove its field after a failure.
  const [hasNameField] = useState(!isOnboarded || !hasOwnName);
  const isWaiting = usePairingState(({ status }) => status === 'waiting');
  const { control, isJoining, submitForm } = useJoinForm(linkedCode, options);
  return (
    <PairingLayout
      rings="waiting"
      headline={t(linkedCode ? 'pairing.join.linkHeadline' : 'pairing.join.headline')}
      message={t(linkedCode ? 'pairing.join.linkMessage' : 'pairing.join.message')}
      footer={
        <Button label={t('pairing.join.submit')} isLoading={isJoining} onPress={submitForm} />
      }
    >
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onSubmit={submitForm}
          />
        )}
      />
      {hasNameField && (
        <FormTextField
          control={control}
          name="ownName"
          label={t('pairing.join.ownName')}
          maxCharacters={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="given-name"
        />
      )}
      {isWaiting && <Notice icon={Info} message={t('pairing.join.cancelsInvite')} />}
      <IconNote icon={Users} message={t('pairing.join.shared')} />
      <IconNote icon={LockKeyhole} message={t('pairing.join.private')} />
    </PairingLayout>
  );
}
