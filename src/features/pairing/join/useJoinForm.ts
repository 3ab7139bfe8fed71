import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { playHaptic } from '../../../components/haptics';
import { formatPairingCode } from '../../../domain/pairingCode';
import { nameSchema } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { saveOwnProfile } from '../../../store/coupleActions';
import { selectOwnName } from '../../../store/selectors';
import type { PairingOptions } from '../../../sync/pairing/pairingAttempt';

/** `joinPair` validates the code. */
const joinFormSchema = z.object({ code: z.string(), ownName: nameSchema });

export function useJoinForm(linkedCode: string | null, options: PairingOptions) {
  const { t } = useTranslation();
  const { services, store, sync } = useRuntime();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: {
      code: linkedCode ? formatPairingCode(linkedCode) : '',
      ownName: selectOwnName(store),
    },
  });

  const joinPair = useAction(async ({ code, ownName }: z.infer<typeof joinFormSchema>) => {
    if (ownName !== selectOwnName(store)) {
      await saveOwnProfile(store, { name: ownName, timeZone: services.clock.getTimeZone() });
    }
    const result = await sync.pairing.joinPair(code, options);
    if (result.ok) return;
    playHaptic('error');
    setError('code', { message: t(`pairing.errors.${result.reason}`) });
  });

  return {
    control,
    isJoining: joinPair.isPending,
    submitForm: () => void handleSubmit(joinPair.run)(),
  };
}
