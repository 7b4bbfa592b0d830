import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CORNER, SPACE } from '../../constants/metrics';

/** A softly raised card. A virtualised list draws one in parts: a top, middles and a bottom. */
export function Panel({ part = 'whole', fill = 'card', style, ...rest }) {
  const { colors } = useTheme();
  const raised = part === 'whole' || part === 'bottom';
  const divided = part === 'middle' || part === 'bottom';
  return (
    <View
      style={[
        styles.panel,
        styles[part],
        { backgroundColor: colors[fill] },
        raised && { boxShadow: `0 2px 3px -1px ${colors.shade}` },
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
