import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_ICONS } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/metrics';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { GlyphButton } from '../common/GlyphButton';
import { Label } from '../common/Label';
import { MenuRow } from '../common/MenuRow';
import { Layer } from '../layers/Layer';

export function MenuDrawer({ current, onChoose, close }) {
  const { t } = useWording();
  const { dayView } = usePlanner();
  const insets = useSafeAreaInsets();

  function choose(screen) {
    close();
    if (screen === 'Today') dayView.showToday();
    onChoose(screen);
  }

  return (
    <Layer
      label={t('app.name')}
      testID="drawer"
      onDismiss={close}
      style={[styles.drawer, { paddingTop: insets.top }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Label role="heading" variant="titleMedium" bold>
            {t('app.name')}
          </Label>
          <GlyphButton icon="close" label={t('menu.close')} onPress={close} />
        </View>
        {Object.entries(SCREEN_ICONS).map(([screen, icon]) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(`screen.${screen}`)}
            selected={screen === current}
            onPress={() => choose(screen)}
          />
        ))}
      </ScrollView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  drawer: {
    flex: 1,
    width: '85%',
    maxWidth: 320,
    borderTopRightRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
  content: { padding: SPACE.gutter },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACE.gutter,
    paddingLeft: SPACE.md,
  },
});
