import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A decorative icon. Its box is fixed, so nothing shifts when the font arrives. */
export const Glyph = memo(function Glyph({ name, size = 20, tone = 'onSurfaceVariant' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={colors[tone]} />
    </View>
  );
});
