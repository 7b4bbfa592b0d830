import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useCategories } from '../../hooks/useStored';
import { suggestCategories } from '../../rules/categories';
import { ChoiceChip } from '../common/ChoiceChip';

export function CategorySuggestions({ typed, onChoose }) {
  const categories = useCategories();
  if (categories.length === 0) return null;
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      data={suggestCategories(categories, typed)}
      renderItem={({ item: { name } }) => (
        <ChoiceChip
          label={name}
          selected={name === typed}
          onPress={() => onChoose(name)}
          style={styles.chip}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The strip keeps its height when nothing matches, so the field stays put under the typing.
  strip: { minHeight: 54, gap: SPACE.sm, paddingTop: SPACE.xs },
  chip: { maxWidth: 280 },
});
