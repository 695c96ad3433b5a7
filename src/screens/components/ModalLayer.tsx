import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from '../hooks/useBackButton';
import { MOTION_DURATION_MS } from '../theme/tokens';

const SetOpenLayerIdsContext = createContext<(update: (layerIds: string[]) => string[]) => void>(() => undefined);
const TopLayerIdContext = createContext<string | undefined>(undefined);

/** Hosts the modal layers, and hides `children` from screen readers while one is open. */
export function ModalLayerHost({ children }: PropsWithChildren): ReactElement {
  const [openLayerIds, setOpenLayerIds] = useState<string[]>([]);
  return (
    <SetOpenLayerIdsContext value={setOpenLayerIds}>
      <TopLayerIdContext value={openLayerIds.at(-1)}>
        <Portal.Host>
          <View aria-hidden={openLayerIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </TopLayerIdContext>
    </SetOpenLayerIdsContext>
  );
}

interface ModalLayerProps<Content> {
  isOpen: boolean;
  onRequestClose(): void;
  content: Content;
  /** Receives the last `content` that was given while open, so that the exit animation does not show an empty layer. */
  children(content: Content): ReactNode;
}

/** Mounts a sheet or dialog above all screens, from its opening to the end of its exit animation. */
export function ModalLayer<Content>({
  isOpen,
  onRequestClose,
  content,
  children,
}: ModalLayerProps<Content>): ReactElement | null {
  const layerId = useId();
  const setOpenLayerIds = useContext(SetOpenLayerIdsContext);
  const isTopLayer = useContext(TopLayerIdContext) === layerId;
  const [mounted, setMounted] = useState<{ content: Content }>();
  if (isOpen && (mounted === undefined || mounted.content !== content)) setMounted({ content });
  const isClosing = !isOpen && mounted !== undefined;

  useBackButton(isOpen, onRequestClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenLayerIds(layerIds => [...layerIds, layerId]);
    return () => setOpenLayerIds(layerIds => layerIds.filter(id => id !== layerId));
  }, [isOpen, layerId, setOpenLayerIds]);

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setMounted(undefined), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (mounted === undefined) return null;
  return (
    <Portal>
      <View
        aria-hidden={!isTopLayer}
        accessibilityViewIsModal={isTopLayer}
        onAccessibilityEscape={onRequestClose}
        collapsable={false}
        style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
      >
        {children(mounted.content)}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
