import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { onboardingFormSchema, type OnboardingFormValues } from '../../domain/coupleForms';
import { isCjkLanguage } from '../../domain/languages';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { completeOnboarding } from '../../store/coupleActions';
import { selectOwnName } from '../../store/selectors';

/** Saving the couple ends onboarding: the root layout then shows the tabs. */
export function useOnboardingForm() {
  const { store, services } = useRuntime();
  const includesTodayByDefault = isCjkLanguage(useLanguage());
  const { control, handleSubmit, setFocus } = useForm<OnboardingFormValues>({
    resolver: zodResolver(onboardingFormSchema),
    defaultValues: {
      startDate: '',
      includesToday: includesTodayByDefault,
      ownName: selectOwnName(store),
      partnerName: '',
    },
  });
  const saveCouple = useAction(({ startDate, includesToday, ...names }: OnboardingFormValues) =>
    completeOnboarding(store, { startDate, includesToday }, names, services.clock.getTimeZone()),
  );

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(saveCouple.run)();
  }

  return { control, setFocus, submitForm, includesTodayByDefault, isSaving: saveCouple.isPending };
}
