import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import type { PlanGroups } from '../../domain/planGroups';
import type { Plan } from '../../domain/records';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { spacing } from '../../theme/tokens';
import { AddToStoryRow } from './AddToStoryRow';
import { PastPlansToggle } from './PastPlansToggle';
import { PlanRow } from './PlanRow';

type ListItem = { type: 'upcoming' | 'past'; plan: Plan } | { type: 'label' | 'toggle' };

function buildListItems({ upcoming, past }: PlanGroups, isPastExpanded: boolean): ListItem[] {
  const items: ListItem[] = [];
  if (upcoming.length > 0) items.push({ type: 'label' });
  upcoming.forEach((plan) => items.push({ type: 'upcoming', plan }));
  if (past.length > 0) items.push({ type: 'toggle' });
  if (isPastExpanded) past.forEach((plan) => items.push({ type: 'past', plan }));
  return items;
}

export function PlanList({ groups, header }: { groups: PlanGroups; header: ReactNode }) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const items = useMemo(() => buildListItems(groups, isPastExpanded), [groups, isPastExpanded]);

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'upcoming':
        return <PlanRow plan={item.plan} />;
      case 'past':
        return (
          <PlanRow plan={item.plan}>
            <AddToStoryRow key={item.plan.id} plan={item.plan} />
          </PlanRow>
        );
      case 'label':
        return (
          <View style={styles.label}>
            <SectionLabel title={t('plans.comingUp')} />
          </View>
        );
      case 'toggle':
        return (
          <PastPlansToggle
            planCount={groups.past.length}
            isExpanded={isPastExpanded}
            onPress={() => setIsPastExpanded(!isPastExpanded)}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ('plan' in item ? item.plan.id : item.type)}
      getItemType={(item) => item.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.lg },
  label: { marginBottom: spacing.sm },
});
