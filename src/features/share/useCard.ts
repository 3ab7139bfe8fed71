import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter, useLanguage } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { useStartOfToday } from '../../hooks/useTime';
import { selectCouple } from '../../store/selectors';
import type { Card, CardFormat } from './canvas/Card';
import { getCardContent } from './cardContent';
import type { CardSubject } from './cardSubjects';
import { createCard } from './createCard';

/** The result keeps its identity between renders, since a new card restarts a running export. */
export function useCard(subject: CardSubject, format: CardFormat, names: string): Card | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
  const theme = useTheme();
  const now = useStartOfToday();
  const couple = useAppStore(selectCouple);
  return useMemo(() => {
    if (!couple) return null;
    const content = getCardContent(subject, { couple, now, t, formatter });
    return createCard({ format, content, names, theme, language, appName: t('common.appName') });
  }, [subject, format, names, couple, now, t, formatter, theme, language]);
}
