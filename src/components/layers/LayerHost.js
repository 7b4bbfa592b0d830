import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLayers } from '../../contexts/LayersContext';
import { useTapShield } from '../common/TapShield';

const Level = ({ covered, children }) => (
  <View aria-hidden={covered} inert={covered} style={[StyleSheet.absoluteFill, styles.level]}>
    {children}
  </View>
);

/** Stacks the open layers over the screen. Only the top one can be reached. */
export function LayerHost({ children }) {
  const layers = useOpenLayers();
  const raiseShield = useTapShield();
  useLayoutEffect(() => raiseShield(), [layers, raiseShield]);

  return (
    <>
      <Level covered={layers.length > 0}>{children}</Level>
      {layers.map(({ id, Component, props }) => (
        <Level key={id} covered={id !== layers.at(-1).id}>
          <Component {...props} />
        </Level>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ level: { overflow: 'hidden' } });
