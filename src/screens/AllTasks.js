import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../components/allTasks/FilterBar';
import { HistoryList } from '../components/allTasks/HistoryList';
import { EmptyState } from '../components/common/EmptyState';
import { LabelButton } from '../components/common/LabelButton';
import { ScreenFrame } from '../components/shell/ScreenFrame';
import { TitleBar } from '../components/shell/TitleBar';
import { NoTasks } from '../components/task/NoTasks';
import { SPACE } from '../constants/metrics';
import { useWording } from '../contexts/WordingContext';
import { useCategories, useHasTasks, usePages } from '../hooks/useStored';
import { useToday } from '../hooks/useToday';
import { historyItems, NO_FILTERS } from '../rules/history';

function NothingListed({ onClear }) {
  const { t } = useWording();
  const today = useToday();
  if (!useHasTasks()) return <NoTasks title={t('allTasks.empty')} day={today} />;
  return (
    <EmptyState icon="filter-outline" title={t('allTasks.noMatch')}>
      <LabelButton shielded look="outlined" label={t('filter.clear')} onPress={onClear} />
    </EmptyState>
  );
}

export function AllTasks() {
  const pages = usePages();
  const categories = useCategories();
  const [filters, setFilters] = useState(NO_FILTERS);
  const items = useMemo(
    () => historyItems(pages, categories, filters),
    [pages, categories, filters],
  );

  return (
    <ScreenFrame>
      <TitleBar />
      <FilterBar filters={filters} onChange={setFilters} />
      {items.length > 0 ? (
        // Each set of filters gets a new list, which opens near today again.
        <HistoryList key={Object.values(filters).join()} items={items} />
      ) : (
        <View style={styles.nothing}>
          <NothingListed onClear={() => setFilters(NO_FILTERS)} />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ nothing: { paddingHorizontal: SPACE.gutter } });
