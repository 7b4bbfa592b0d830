import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useLayers } from '../../contexts/LayersContext';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useCategories } from '../../hooks/useStored';
import { renameProblem } from '../../rules/categories';
import { LIMITS } from '../../rules/text';
import { GlyphButton } from '../common/GlyphButton';
import { Label } from '../common/Label';
import { OneFieldSheet } from '../forms/OneFieldSheet';
import { ConfirmDialog } from '../layers/ConfirmDialog';
import { SettingsCard } from './SettingsCard';

export function CategoriesCard() {
  const { t } = useWording();
  const { actions } = usePlanner();
  const layers = useLayers();
  const categories = useCategories();

  const rename = ({ id, name }) =>
    layers.open(OneFieldSheet, {
      title: t('field.category'),
      field: { label: t('field.name'), limit: LIMITS.category },
      initial: name,
      problemOf: (typed) => renameProblem(categories, id, typed),
      onSave: (typed) => actions.renameCategory(id, typed),
    });

  const remove = ({ id, name }) =>
    layers.open(ConfirmDialog, {
      title: t('categories.deleteTitle'),
      subject: name,
      body: t('categories.deleteBody'),
      onConfirm: () => actions.deleteCategory(id),
    });

  return (
    <SettingsCard icon="tag-outline" title={t('categories.title')}>
      <View>
        {categories.length === 0 && <Label tone="onSurfaceVariant">{t('categories.empty')}</Label>}
        {categories.map((category) => (
          <View key={category.id} style={styles.row}>
            <Label variant="bodyLarge" style={styles.name}>
              {category.name}
            </Label>
            <GlyphButton
              icon="pencil-outline"
              tone="primary"
              label={`${t('categories.rename')}, ${category.name}`}
              onPress={() => rename(category)}
            />
            <GlyphButton
              icon="delete-outline"
              tone="error"
              label={`${t('button.delete')}, ${category.name}`}
              onPress={() => remove(category)}
            />
          </View>
        ))}
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.gutter },
  name: { flex: 1 },
});
