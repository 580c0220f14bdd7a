import {useEffect, useMemo} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {AppError, messageOf} from 'core/errors';
import {makeStyles} from 'app/theme';
import {useLayout} from '../AppFrame';
import {Notice} from '../Notice';
import {useOverlays} from './OverlayHost';
import {Rise} from './Sheet';

function Toast({message, detail, tone, action, onDone}) {
    const styles = useStyles();
    const {insets} = useLayout();
    const lingers = tone === 'danger' || Boolean(detail || action);
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
        const timer = setTimeout(onDone, lingers ? 8000 : 4000);
        return () => clearTimeout(timer);
    }, [message, lingers, onDone]);
    const act = () => {
        onDone();
        action.onPress();
    };
    return (
        <View style={[styles.layer, {top: insets.top + 60}, action ? styles.touchable : styles.untouchable]}>
            <Rise style={styles.toast}>
                <Notice style={styles.edge} {...{message, detail, tone}} action={action && {label: action.label, onPress: act}} onDismiss={action && onDone} />
            </Rise>
        </View>
    );
}

/** `show(message, {detail, tone, action: {label, onPress}})` says something briefly, and `error(error)` says why something failed. */
export function useToast() {
    const overlays = useOverlays();
    return useMemo(() => {
        const hide = () => overlays.set('toast', null);
        function show(message, options) {
            // Taken away first, so that it comes back above any sheet.
            hide();
            overlays.set('toast', <Toast tone="success" message={message} {...options} onDone={() => hide()} />, false);
        }
        function error(cause) {
            if (!(cause instanceof AppError)) {
                console.error(cause);
            }
            show(messageOf(cause), {tone: 'danger', detail: cause?.reason});
        }
        return {show, error};
    }, [overlays]);
}

const useStyles = makeStyles(({colors}) => ({
    layer: {position: 'absolute', left: 16, right: 16, alignItems: 'center'},
    touchable: {pointerEvents: 'box-none'},
    untouchable: {pointerEvents: 'none'},
    edge: {borderColor: colors.outline},
    toast: {maxWidth: 440, width: '100%'},
}));
