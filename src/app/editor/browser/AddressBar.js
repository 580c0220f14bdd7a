import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import {isSecure, typedAddress} from 'core/browser/address';
import {Button, HeaderBar, IconButton, TextField} from 'app/components';

export const ADDRESS_INPUT = {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', enterKeyHint: 'go'};

const shortened = (url = '') => url.replace(/^https:\/\/(?=[^/]*\.[a-z])/, '').replace(/^([^/]*(\/\/[^/]*)?)\/$/, '$1');

export function AddressBar({page, autoFocus, before, after, onGo, onDone}) {
    const [typed, setTyped] = useState(null);
    const [error, setError] = useState(null);

    function type(text) {
        setTyped(text);
        setError(null);
    }

    function submit() {
        const {data: url, error: refusal} = typedAddress.safeParse(typed ?? page.url ?? '');
        if (url) {
            Keyboard.dismiss();
            type(null);
            onGo(url);
        } else {
            setError(refusal.issues[0].message);
        }
    }

    const isEditing = typed !== null;
    const pageButton = page.loading ? {icon: X, label: 'Stop loading', onPress: page.stop} : {icon: RotateCw, label: 'Reload', onPress: page.reload};
    return (
        <HeaderBar style={styles.bar}>
            {before}
            <TextField
                {...ADDRESS_INPUT}
                hideLabel
                quiet
                selectTextOnFocus
                label="Address"
                placeholder="Type a web address"
                submitBehavior="submit"
                icon={!isEditing && isSecure(page.url) && !page.failure ? Lock : Globe}
                value={typed ?? shortened(page.url)}
                onBlur={() => error || setTyped(null)}
                onChangeText={type}
                onSubmitEditing={submit}
                trailing={page.url && !isEditing && <IconButton tone="textMuted" {...pageButton} />}
                style={styles.field}
                {...{autoFocus, error}}
            />
            {after}
            <Button small variant="plain" label="Done" onPress={onDone} />
        </HeaderBar>
    );
}

const styles = StyleSheet.create({
    bar: {alignItems: 'flex-start', gap: 6, paddingLeft: 12, paddingRight: 8, paddingVertical: 8},
    field: {flex: 1, marginVertical: -2},
});
