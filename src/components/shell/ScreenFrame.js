import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/metrics';

/** One column on the faint gradient, below the status bar. */
export function ScreenFrame({ children }) {
  const { colors } = useTheme();
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <LinearGradient colors={[colors.background, colors.groundEnd]} style={StyleSheet.absoluteFill}>
      <View role="main" style={[styles.column, { marginTop }]}>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ column: { ...COLUMN, flex: 1 } });
