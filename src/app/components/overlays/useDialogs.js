import {useMemo, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useLayout} from '../AppFrame';
import {Button} from '../Button';
import {ListRow} from '../ListRow';
import {Row} from '../Stack';
import {Text} from '../Text';
import {TextField} from '../TextField';
import {useOverlays} from './OverlayHost';
import {SheetLayer} from './Sheet';

function Question({title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', destructive, onConfirm, onCancel, onClose = onCancel, children}) {
    const footer = (
        <Row>
            {cancelLabel && <Button grow variant="secondary" label={cancelLabel} onPress={onCancel} />}
            <Button grow variant={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
        </Row>
    );
    return (
        <SheetLayer title={title} onClose={onClose} footer={footer}>
            {Boolean(message) && <Text tone="textMuted">{message}</Text>}
            {children}
        </SheetLayer>
    );
}

const Confirm = ({answer, ...rest}) => <Question {...rest} onConfirm={() => answer(true)} onCancel={() => answer(false)} />;

function Prompt({label, value = '', schema, input, answer, ...rest}) {
    const dialogs = useDialogs();
    const {short} = useLayout();
    const [text, setText] = useState(value);
    const [error, setError] = useState(null);
    function submit() {
        const read = schema.safeParse(text);
        return read.success ? answer(read.data) : setError(read.error.issues[0].message);
    }
    // People tap beside a sheet to put the keyboard away.
    const close = async () => (text === value || (await dialogs.confirmDiscard())) && answer(null);
    const field = (
        <TextField
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
            hideLabel={short}
            style={short && styles.field}
            {...{label, error}}
            {...input}
        />
    );
    // In landscape the keyboard leaves room for one line.
    return short ? (
        <SheetLayer title={rest.title} onClose={close}>
            <Row style={styles.oneLine}>
                {field}
                <Button label={rest.confirmLabel ?? 'OK'} onPress={submit} />
            </Row>
            {Boolean(rest.message) && <Text tone="textMuted">{rest.message}</Text>}
        </SheetLayer>
    ) : (
        <Question {...rest} onConfirm={submit} onCancel={() => answer(null)} onClose={close}>
            {field}
        </Question>
    );
}

function Menu({title, subtitle, options, answer}) {
    return (
        <SheetLayer gap={0} onClose={() => answer(null)} {...{title, subtitle}}>
            {options.filter(Boolean).map(({value, onPress, ...row}, index) => (
                <ListRow
                    key={index}
                    flush
                    {...row}
                    onPress={() => {
                        answer(value);
                        onPress?.();
                    }}
                />
            ))}
        </SheetLayer>
    );
}

const DISCARDING = {title: 'Discard what you typed?', confirmLabel: 'Discard', cancelLabel: 'Keep editing', destructive: true};

let opened = 0;

/**
 * Questions that resolve with their answer:
 * - `confirm({title, message, confirmLabel, cancelLabel, destructive})` gives true or false; a null `cancelLabel` makes it a notice.
 * - `confirmDiscard()` asks before typed text is lost.
 * - `prompt({title, label, value, schema, confirmLabel, input})` gives the text as `schema` parsed it, or null.
 * - `choose({title, options: [{label, hint, icon, tone, selected, value, onPress}]})` gives the option's value, or null.
 */
export function useDialogs() {
    const overlays = useOverlays();
    return useMemo(() => {
        const ask = (Dialog, props) =>
            new Promise((resolve) => {
                const key = `dialog-${opened++}`;
                function answer(value) {
                    overlays.set(key, null);
                    resolve(value);
                }
                Keyboard.dismiss();
                overlays.set(key, <Dialog {...props} answer={answer} />);
            });
        return {
            confirm: (props) => ask(Confirm, props),
            confirmDiscard: () => ask(Confirm, DISCARDING),
            prompt: (props) => ask(Prompt, props),
            choose: (props) => ask(Menu, props),
        };
    }, [overlays]);
}

const styles = StyleSheet.create({oneLine: {alignItems: 'flex-start'}, field: {flex: 1}});
