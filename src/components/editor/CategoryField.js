import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useCategories } from '../../hooks/useStored';
import { suggestCategories } from '../../rules/categories';
import { ChoiceChip } from '../common/ChoiceChip';
import { TextField } from '../forms/TextField';

/** Only typing narrows the suggestions, so after choosing one the others are still a tap away. */
export function CategoryField({ onChangeText, ...field }) {
  const categories = useCategories();
  const [typed, setTyped] = useState('');

  function onType(text) {
    setTyped(text);
    onChangeText(text);
  }

  const renderItem = ({ item: { name } }) => (
    <ChoiceChip
      label={name}
      selected={name === field.value}
      onPress={() => onChangeText(name)}
      style={styles.chip}
    />
  );

  return (
    <TextField {...field} onChangeText={onType}>
      {categories.length > 0 && (
        <FlatList
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
          data={suggestCategories(categories, typed)}
          renderItem={renderItem}
        />
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  // The strip keeps its height when nothing matches, so the field stays put under the typing.
  strip: { minHeight: 54, gap: SPACE.sm, paddingTop: SPACE.xs },
  chip: { maxWidth: 280 },
});
