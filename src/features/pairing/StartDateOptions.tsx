import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { selectCouple } from '../../store/selectors';
import type { StartDateSource } from '../../sync/pairing/startDateChoice';

const SOURCES: readonly StartDateSource[] = ['partner', 'own'];

export function StartDateOptions({ partnerDate }: { partnerDate: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const couple = useAppStore(selectCouple);
  const chooseStartDate = useAction(useRuntime().sync.pairing.chooseStartDate);
  const [selectedSource, setSelectedSource] = useState<StartDateSource>('partner');
  if (!couple) return null;

  const dates = { own: couple.startDate, partner: partnerDate };
  return (
    <>
      <View role="radiogroup" aria-label={t('pairing.startDate.title')}>
        <ListGroup>
          {SOURCES.map((source) => (
            <ChoiceRow
              key={source}
              label={formatDate(dates[source], 'full')}
              description={t(`pairing.startDate.${source}`)}
              isSelected={source === selectedSource}
              onPress={() => setSelectedSource(source)}
            />
          ))}
        </ListGroup>
      </View>
      <Button
        label={t('pairing.startDate.confirm')}
        isLoading={chooseStartDate.isPending}
        onPress={() => chooseStartDate.run(selectedSource)}
      />
    </>
  );
}
