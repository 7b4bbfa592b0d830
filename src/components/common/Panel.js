import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CORNER, raised, SPACE } from '../../constants/metrics';

/** A softly raised card. A virtualised list draws one in parts: a top, middles and a bottom. */
export function Panel({ part = 'whole', fill = 'card', style, ...rest }) {
  const { colors } = useTheme();
  const closes = part === 'whole' || part === 'bottom';
  const divided = part === 'middle' || part === 'bottom';
  return (
    <View
      style={[
        styles.panel,
        styles[part],
        { backgroundColor: colors[fill] },
        closes && raised(colors),
        divided && { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  whole: { borderRadius: CORNER.card, marginBottom: SPACE.gutter },
  top: { borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  bottom: {
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
    marginBottom: SPACE.gutter,
  },
});
