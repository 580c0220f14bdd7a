import {createContext, useContext, useId, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore} from 'zustand';

const OverlayContext = createContext(null);
const CoveredContext = createContext(false);

/** Whether a modal layer lies over this layer or screen. */
export const useCovered = () => useContext(CoveredContext);

const anyModal = (layers) => layers.some(([, {modal}]) => modal);

function createOverlays() {
    const store = createStore(() => ({layers: new Map()}));
    return {
        store,
        /** Shows an element above the screens, or takes it away when there is none. A modal one hides them from screen readers. */
        set(key, element, modal = true) {
            const layers = new Map(store.getState().layers);
            if (element) {
                layers.set(key, {element, modal});
            } else {
                layers.delete(key);
            }
            store.setState({layers});
        },
    };
}

/** Draws sheets, dialogs and toasts above its children. */
export function OverlayHost({children}) {
    const [overlays] = useState(createOverlays);
    const layers = [...useStore(overlays.store).layers];
    return (
        <OverlayContext value={overlays}>
            <View collapsable={false} aria-hidden={anyModal(layers)} style={styles.screens}>
                <CoveredContext value={anyModal(layers)}>{children}</CoveredContext>
            </View>
            {layers.map(([key, {element}], index) => (
                <CoveredContext key={key} value={anyModal(layers.slice(index + 1))}>
                    {element}
                </CoveredContext>
            ))}
        </OverlayContext>
    );
}

export const useOverlays = () => useContext(OverlayContext);

/** Moves its children to the OverlayHost. They see only the providers above the host. */
export function Portal({children}) {
    const overlays = useOverlays();
    const key = useId();
    useLayoutEffect(() => overlays.set(key, children), [overlays, key, children]);
    useLayoutEffect(() => () => overlays.set(key, null), [overlays, key]);
    return null;
}

const styles = StyleSheet.create({screens: {flex: 1}});
