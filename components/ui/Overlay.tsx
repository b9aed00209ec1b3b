import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { createStyles } from '@/contexts/ThemeContext';

type OverlayProps = PropsWithChildren<{
  label: string;
  onDismiss: () => void;
  /** Can open above an overlay that does not contain it. It may use only app-wide contexts. */
  isAppWide?: boolean;
}>;
type LayersById = Record<string, OverlayProps>;
type SetLayers = Dispatch<SetStateAction<LayersById>>;

const NestedLayersContext = createContext<SetLayers | null>(null);
const useOpenModalStore = create<{ setLayers: SetLayers | null }>(() => ({ setLayers: null }));

function omitLayer(layers: LayersById, id: string): LayersById {
  return Object.fromEntries(Object.entries(layers).filter(([layerId]) => layerId !== id));
}

// A collapsable view is removed from the native tree, with its onAccessibilityEscape handler.
// A change of aria-hidden would then also re-attach its children and reset their focus.
function Layer({ onDismiss, isCovered, children }: OverlayProps & { isCovered: boolean }) {
  const styles = useStyles();
  return (
    <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View collapsable={false} onAccessibilityEscape={onDismiss} style={styles.content}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The native modal confines screen reader focus and receives Android's back button. */
function ModalOverlay(props: OverlayProps) {
  const styles = useStyles();
  const [nestedLayers, setNestedLayers] = useState<LayersById>({});
  const layers = Object.entries({ base: props, ...nestedLayers });
  const topLayer = Object.values(nestedLayers).at(-1) ?? props;

  useLayoutEffect(() => {
    if (props.isAppWide) return;
    useOpenModalStore.setState({ setLayers: setNestedLayers });
    return () => useOpenModalStore.setState({ setLayers: null });
  }, [props.isAppWide]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topLayer.label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={topLayer.onDismiss}
    >
      <GestureHandlerRootView style={styles.fill}>
        <NestedLayersContext value={setNestedLayers}>
          {layers.map(([id, layer]) => (
            <Layer key={id} {...layer} isCovered={layer !== topLayer} />
          ))}
        </NestedLayersContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Draws in the open modal: iOS presents no sibling of it, nor reliably dismisses two at once. */
function NestedOverlay({ layer, setLayers }: { layer: OverlayProps; setLayers: SetLayers }) {
  const id = useId();
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: layer }));
  }, [id, layer, setLayers]);
  useLayoutEffect(() => {
    return () => setLayers((layers) => omitLayer(layers, id));
  }, [id, setLayers]);
  return null;
}

/** A scrim over the whole screen, with a content area that ends above the keyboard. */
export function Overlay(props: OverlayProps) {
  const setOpenModalLayers = useOpenModalStore((state) => props.isAppWide && state.setLayers);
  const setLayers = use(NestedLayersContext) ?? setOpenModalLayers;
  if (setLayers) return <NestedOverlay layer={props} setLayers={setLayers} />;
  return <ModalOverlay {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
