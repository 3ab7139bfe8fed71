import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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

/** Each size wraps a code into two lines of three groups. */
const MIN_REGULAR_WINDOW_WIDTH = 375;
const REGULAR_TEXT_STYLE = { fontSize: 20, letterSpacing: 2.5 };
const NARROW_TEXT_STYLE = { fontSize: 18 };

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
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const pasteCode = useAction(async () => onChange(extractCode(await clipboard.readText())));
  return (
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
      style={[{ fontFamily }, isNarrow ? NARROW_TEXT_STYLE : REGULAR_TEXT_STYLE]}
      trailing={
        <Button
          variant="link"
          size="compact"
          icon={ClipboardPaste}
          label={t('common.paste')}
          onPress={pasteCode.run}
        />
      }
    />
  );
}
