import type { TFunction } from 'i18next';
import type { PremiumGrants } from '../../domain/entitlement';
import type { Language } from '../../domain/languages';
import type { CoupleData } from '../../domain/recordData';
import type { Plan } from '../../domain/records';
import type { Formatter } from '../../i18n/formatter';
import type { Names } from '../../store/coupleActions';
import { selectCouple, selectOwnName, selectPartnerName } from '../../store/selectors';
import type { RuntimeCore } from '../runtimeCore';

/** Everything that widget data depends on, except the time. */
export interface WidgetSources extends Names {
  couple: CoupleData | null;
  plans: readonly Plan[];
  grants: PremiumGrants;
  themeId: number;
  language: Language;
  formatter: Formatter;
  t: TFunction;
}

/** Each field keeps its identity until its value changes, so results can be compared shallowly. */
export function selectWidgetSources({ store, locale }: RuntimeCore): WidgetSources {
  const { language, formatter } = locale.getState();
  return {
    couple: selectCouple(store),
    plans: store.records.listRecords('plan'),
    ownName: selectOwnName(store),
    partnerName: selectPartnerName(store),
    grants: store.premium.getState(),
    themeId: store.settings.getState().themeId,
    language,
    formatter,
    t: locale.i18n.t,
  };
}
