import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTextStyle } from '../../../hooks/useTextStyle';

/** The composer's margins, four buttons and padding. */
const CONTROLS_WIDTH = 242;
/** The widest placeholder of any language, in multiples of the font size. */
const LONG_PLACEHOLDER_EM = 8.5;
const SHORT_PLACEHOLDER_EM = 4.7;

/** Returns the longest placeholder that fits the empty note field, and its font size. */
export function useFittedPlaceholder(): { fontSize: number; placeholder: string } {
  const { t } = useTranslation();
  const { fontSize: preferredSize = 0 } = useTextStyle('body', { maxScale: 1.5 });
  const textWidth = useWindowDimensions().width - CONTROLS_WIDTH;
  const isNarrow = textWidth < LONG_PLACEHOLDER_EM * preferredSize;
  return {
    fontSize: Math.min(preferredSize, textWidth / SHORT_PLACEHOLDER_EM),
    placeholder: t(isNarrow ? 'partner.composer.label' : 'partner.composer.placeholder'),
  };
}
