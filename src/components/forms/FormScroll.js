import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';

const RevealContext = createContext(null);

/** Gives `reveal(view)`, which scrolls the form just far enough to show that view. */
export const useReveal = () => useContext(RevealContext);

/** A form's scrolling area. The focused field stays in view when the keyboard takes room. */
export function FormScroll({ children }) {
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focused = useRef(null);

  const reveal = useCallback((view) => {
    const [viewport, content, target] = [viewportRef.current, contentRef.current, view].map(
      (each) => each.getBoundingClientRect(),
    );
    const showsBottom = Math.max(viewport.top, target.bottom + SPACE.sm - viewport.height);
    const y = Math.min(showsBottom, target.top - SPACE.sm) - content.top;
    scrollRef.current.scrollTo({ y: Math.max(0, y), animated: false });
  }, []);

  return (
    <View
      ref={viewportRef}
      style={styles.viewport}
      onLayout={() => focused.current && reveal(focused.current)}
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          style={styles.content}
          onFocus={(event) => (focused.current = event.target)}
          onBlur={() => (focused.current = null)}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexShrink: 1, marginTop: SPACE.md },
  content: { gap: SPACE.gutter, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
