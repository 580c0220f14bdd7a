import {useState} from 'react';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Terminal from 'lucide-react-native/icons/terminal';
import Trash from 'lucide-react-native/icons/trash';
import {EXAMPLES} from 'core/script/examples';
import {Chip, IconButton, Row, useDialogs, useTextRoom} from 'app/components';
import {makeStyles} from 'app/theme';
import {Console, useConsole} from './Console';
import {ReferenceSheet} from './ReferenceSheet';

const REMOVE = {title: 'Remove this script?', message: 'The object stays in the scene.', confirmLabel: 'Remove', destructive: true};

/** Under the code: the last run's console, examples and the reference. */
export function ScriptDrawer({onExample, onRemove, style}) {
    const styles = useStyles();
    const roomy = useTextRoom() >= 275;
    const dialogs = useDialogs();
    const {log, isOpen, setOpen} = useConsole();
    const [isReading, setReading] = useState(false);

    const chooseExample = () =>
        dialogs.choose({
            title: 'Insert an example',
            options: EXAMPLES.map(({title, hint, source}) => ({label: title, hint, onPress: () => onExample(source)})),
        });
    const remove = async () => (await dialogs.confirm(REMOVE)) && onRemove();

    return (
        <>
            <Row gap={0} style={[styles.bar, style]}>
                <Row grow style={styles.chips}>
                    <Chip icon={roomy && Terminal} label="Console" selected={isOpen} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />
                    <Chip icon={roomy && Sparkles} label="Examples" onPress={chooseExample} />
                </Row>
                <IconButton icon={BookOpen} label="Reference" tone="textMuted" onPress={() => setReading(true)} />
                <IconButton icon={Trash} label="Remove script" tone="textMuted" disabled={!onRemove} onPress={remove} />
            </Row>
            {isOpen && <Console log={log} style={[styles.console, style]} />}
            {isReading && <ReferenceSheet onClose={() => setReading(false)} />}
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    chips: {paddingLeft: 12},
    bar: {paddingVertical: 2, borderTopWidth: 1, borderColor: colors.border},
    console: {flexGrow: 0, maxHeight: '22%'},
}));
