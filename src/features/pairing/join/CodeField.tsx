import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import {
  formatPairingCode,
  PAIRING_CODE_LENGTH,
  parsePairingCode,
} from '../../../domain/pairingCode';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTextStyle } from '../../../hooks/useTextStyle';

const PLACEHOLDER = formatPairingCode('·'.repeat(PAIRING_CODE_LENGTH));
/** The fraction of the window width at which a code wraps into two lines of three groups. */
const FONT_SIZE_RATIO = 0.063;

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** Reduces a pasted link or invitation to its code. Text as short as a code stays as typed. */
function extractCode(text: string): string {
  const code = text.length > PLACEHOLDER.length ? parsePairingCode(text) : null;
  return code ? formatPairingCode(code) : text;
}

export function CodeField({ value, error, onChange, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useRuntime().services;
  const { fontFamily } = useTextStyle('code');
  const fontSize = Math.floor(useWindowDimensions().width * FONT_SIZE_RATIO);
  const pasteCode = useAction(async () => onChange(extractCode(await clipboard.readText())));
  return (
    <View>
      <TextField
        label={t('pairing.join.code')}
        placeholder={PLACEHOLDER}
        value={value}
        error={error}
        onChangeText={(text) => onChange(extractCode(text))}
        onSubmitEditing={onSubmit}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={[styles.input, { fontFamily, fontSize }]}
      />
      <Button
        variant="link"
        size="compact"
        icon={ClipboardPaste}
        label={t('common.paste')}
        onPress={pasteCode.run}
        style={styles.pasteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 3, textAlign: 'center' },
  pasteButton: { alignSelf: 'flex-end' },
});
