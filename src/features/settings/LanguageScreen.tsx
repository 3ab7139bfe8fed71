import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LANGUAGES, selectLanguage, type Language } from '../../domain/languages';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { store, locale } = useRuntime();
  const chosenLanguage = useSetting('language');
  const deviceLanguage = useStore(locale, (state) =>
    selectLanguage(state.preferences.languageTags),
  );
  const saveLanguage = useAction((language: Language | null) => store.updateSettings({ language }));
  return (
    <Screen header={<ScreenHeader title={t('settings.language.title')} navigation="back" />}>
      <ListGroup>
        <ChoiceRow
          label={t('settings.language.automatic')}
          description={LANGUAGE_NAMES[deviceLanguage]}
          isSelected={chosenLanguage === null}
          onPress={() => saveLanguage.run(null)}
        />
      </ListGroup>
      <ListGroup footnote={t('settings.language.hint')}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={chosenLanguage === language}
            onPress={() => saveLanguage.run(language)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
