import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SCREEN_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { useBack } from '../../hooks/useBack';
import { GlyphButton } from '../common/GlyphButton';
import { Label } from '../common/Label';
import { MenuButton } from './MenuButton';

/** The top of a screen that lies over Today. */
export function TitleBar() {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const { name } = useRoute();
  useBack(goBack);

  return (
    <View style={styles.bar}>
      <MenuButton />
      <Label role="heading" variant="titleLarge" bold style={styles.title}>
        {t(`screen.${name}`)}
      </Label>
      <GlyphButton
        icon={SCREEN_ICONS.Today}
        tone="primary"
        label={t('menu.back')}
        onPress={goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
  },
  title: { flex: 1, textAlign: 'center' },
});
