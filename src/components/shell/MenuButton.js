import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayers } from '../../contexts/LayersContext';
import { useWording } from '../../contexts/WordingContext';
import { GlyphButton } from '../common/GlyphButton';
import { MenuDrawer } from './MenuDrawer';

export function MenuButton() {
  const { t } = useWording();
  const layers = useLayers();
  const navigation = useNavigation();
  const current = useRoute().name;

  // At most one screen lies over Today, so Back always leads there.
  function onChoose(screen) {
    if (screen === current) return;
    if (screen === 'Today') navigation.goBack();
    else if (current === 'Today') navigation.navigate(screen);
    else navigation.replace(screen);
  }

  return (
    <GlyphButton
      icon="menu"
      label={t('menu.open')}
      onPress={() => layers.open(MenuDrawer, { current, onChoose })}
    />
  );
}
