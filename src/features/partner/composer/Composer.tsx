import { zodResolver } from '@hookform/resolvers/zod';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { nudgeFieldsSchema } from '../../../domain/nudges';
import { MAX_NOTE_LENGTH } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { SnapButton } from '../../media/snap/SnapButton';
import { useIsRecording } from '../../media/voice/useIsRecording';
import { VoiceButton } from '../../media/voice/VoiceButton';
import { VoicePanel } from '../../media/voice/VoicePanel';
import { SendFlowerSheet } from '../flowers/SendFlowerSheet';
import { useSendTap } from '../useSendTap';
import { Suggestions } from './Suggestions';
import { useFittedPlaceholder } from './useFittedPlaceholder';

export function Composer({ onNoteSent }: { onNoteSent: () => void }) {
  const { t } = useTranslation();
  const { partner } = useRuntime();
  const { fontSize, placeholder } = useFittedPlaceholder();
  const isRecording = useIsRecording();
  const [isFlowerSheetOpen, setIsFlowerSheetOpen] = useState(false);
  const [isComposing, setIsComposing] = useState(false);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(nudgeFieldsSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const hasText = useWatch({ control, name: 'text' }) !== '';
  const sendTap = useSendTap();
  const sendNote = useAction(partner.sendNudge, {
    onSuccess: () => {
      reset();
      setIsComposing(false);
      Keyboard.dismiss();
      onNoteSent();
    },
  });
  const submitNote = () => void handleSubmit(({ text }) => sendNote.run(text))();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsComposing(false));
    return () => subscription.remove();
  }, []);

  return (
    <>
      <VoicePanel />
      {isComposing && !hasText && <Suggestions onSelect={(text) => setValue('text', text)} />}
      <View style={styles.row}>
        {!hasText && (
          <IconButton
            icon={Flower2}
            label={t('partner.flowers.send')}
            isDisabled={isRecording}
            onPress={() => setIsFlowerSheetOpen(true)}
          />
        )}
        {!hasText && <SnapButton isDisabled={isRecording} />}
        <FormTextField
          control={control}
          name="text"
          label={t('partner.composer.label')}
          isLabelHidden
          placeholder={isRecording ? '' : placeholder}
          readOnly={isRecording}
          maxCharacters={MAX_NOTE_LENGTH}
          returnKeyType="send"
          enablesReturnKeyAutomatically
          onFocus={() => setIsComposing(true)}
          onSubmitEditing={hasText ? submitNote : undefined}
          trailing={!hasText && <VoiceButton />}
          containerStyle={styles.field}
          style={[styles.input, !hasText && { fontSize }]}
        />
        <IconButton
          variant="accent"
          icon={hasText ? ArrowUp : Heart}
          label={t(hasText ? 'partner.composer.sendNote' : 'partner.composer.sendTap')}
          isDisabled={isRecording}
          onPress={hasText ? submitNote : sendTap}
        />
      </View>
      {isFlowerSheetOpen && <SendFlowerSheet onClose={() => setIsFlowerSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, marginTop: spacing.xs },
  field: { flex: 1 },
  // The field's border adds one point above and one below.
  input: {
    minHeight: MIN_TARGET_SIZE - 2,
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: 0,
  },
});
