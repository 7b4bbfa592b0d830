import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useLayers } from '../../contexts/LayersContext';
import { useWording } from '../../contexts/WordingContext';
import { useCategories } from '../../hooks/useStored';
import { ANY, UNCATEGORISED } from '../../rules/history';
import { PRIORITIES, STATUSES } from '../../rules/task';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelButton } from '../common/LabelButton';
import { MenuRow } from '../common/MenuRow';
import { Wrap } from '../common/Wrap';
import { Sheet } from '../layers/Sheet';

function FilterSheet({ title, choices, value, onChoose, close }) {
  const { t } = useWording();

  function choose(choice) {
    close();
    onChoose(choice);
  }

  return (
    <Sheet
      title={title}
      onDismiss={close}
      buttons={<LabelButton label={t('button.cancel')} onPress={close} />}
    >
      <View>
        {[[ANY, t('filter.any')], ...choices].map(([choice, label]) => (
          <MenuRow
            key={choice}
            icon={choice === value ? 'radiobox-marked' : 'radiobox-blank'}
            label={label}
            selected={choice === value}
            onPress={() => choose(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function FilterBar({ filters, onChange }) {
  const { t } = useWording();
  const layers = useLayers();
  const categories = useCategories().map(({ id, name }) => [id, name]);
  const named = (group, values) => values.map((value) => [value, t(`${group}.${value}`)]);
  const choicesOf = {
    status: named('status', STATUSES),
    category: [...categories, [UNCATEGORISED, t('filter.uncategorised')]],
    priority: named('priority', PRIORITIES),
  };

  return (
    <Wrap style={styles.bar}>
      {Object.entries(choicesOf).map(([filter, choices]) => {
        const title = t(`field.${filter}`);
        const value = filters[filter];
        const chosen = new Map(choices).get(value);
        const onChoose = (choice) => onChange({ ...filters, [filter]: choice });
        return (
          <ChoiceChip
            key={filter}
            icon="menu-down"
            label={chosen ? `${title}: ${chosen}` : title}
            selected={value !== ANY}
            onPress={() => layers.open(FilterSheet, { title, choices, value, onChoose })}
            style={styles.filter}
          />
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  filter: { flexGrow: 1, flexDirection: 'row-reverse', gap: 0, paddingHorizontal: SPACE.sm },
});
