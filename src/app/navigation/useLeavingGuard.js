import {useCallback, useRef, useState} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useDialogs} from 'app/components';

/** Gives the function by which a screen says whether it holds unsaved text. While it does, leaving asks first. */
export function useLeavingGuard() {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const [guarded, setGuarded] = useState(false);
    // A screen may save and leave before the next render.
    const unsaved = useRef(false);
    usePreventRemove(guarded, async ({data}) => (!unsaved.current || (await dialogs.confirmDiscard())) && navigation.dispatch(data.action));
    return useCallback((now) => setGuarded((unsaved.current = now)), []);
}
