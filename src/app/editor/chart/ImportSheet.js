import {StyleSheet} from 'react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {messageOf} from 'core/errors';
import {countOf} from 'core/numbers';
import {Button, Column, Notice, Row, Section, Sheet, Text, TextField, useDialogs, useTextRoom} from 'app/components';
import {TableGlimpse} from './TableGrid';
import {useTableSource} from './useTableSource';

// A phone's text field stalls on more.
const LONGEST_SHOWN = 20000;
const MOST_NOTES = 4;

function Question({question, onAnswer}) {
    return (
        <Column gap={8}>
            <Notice tone="warning" icon={CircleQuestionMark} message={question.message} />
            {question.options.map(({value, label}) => (
                <Button key={label} small variant="secondary" label={label} onPress={() => onAnswer(value)} />
            ))}
        </Column>
    );
}

function Outcome({table, onAskAgain}) {
    const {columns, rows, notes} = table;
    const more = notes.length > MOST_NOTES ? [`And ${notes.length - MOST_NOTES} more.`] : [];
    return (
        <Section title="Read as" note={`${countOf(rows.length, 'row')}, ${countOf(columns.length, 'column')}`}>
            {notes.length > 0 && <Notice message={[...notes.slice(0, MOST_NOTES), ...more].join('\n')} />}
            <TableGlimpse table={table} />
            {onAskAgain && <Button small variant="plain" label="Change my answers" onPress={onAskAgain} />}
        </Section>
    );
}

/** Takes a table from the clipboard, the keyboard or a file, and asks where it is unclear. */
export function ImportSheet({title, confirmLabel, onConfirm, onClose}) {
    const dialogs = useDialogs();
    const roomy = useTextRoom() >= 300;
    const source = useTableSource();
    const {text, fileName, table, question, error} = source;

    async function close() {
        const discard = {title: 'Discard these cells?', confirmLabel: 'Discard', cancelLabel: 'Keep editing', destructive: true};
        if (!text.trim() || fileName || (await dialogs.confirm(discard))) {
            onClose();
        }
    }

    return (
        <Sheet title={title} onClose={close} footer={<Button label={confirmLabel} disabled={!table || source.isStale} onPress={() => onConfirm(table)} />}>
            {!text && <Text tone="textMuted">Copy cells from your spreadsheet, or choose a CSV or TSV file of up to 5,000 rows.</Text>}
            <Row>
                <Button grow variant="soft" icon={roomy && ClipboardPaste} label="Paste cells" onPress={source.paste} />
                <Button grow variant="soft" icon={roomy && FolderOpen} label="Choose file" onPress={source.pick} />
            </Row>
            {fileName || text.length > LONGEST_SHOWN ? (
                <Notice icon={FileSpreadsheet} message={fileName ?? 'Pasted cells'} action={{label: 'Remove', onPress: () => source.setText('')}} />
            ) : (
                <TextField
                    label="Cells"
                    multiline
                    rows={4}
                    autoCapitalize="none"
                    autoCorrect={false}
                    placeholder={'Or type them:\nMonth, Rain\nJuly, 44\nAugust, 60'}
                    value={text}
                    onChangeText={source.setText}
                    inputStyle={styles.cells}
                />
            )}
            {error && <Notice tone="danger" message={messageOf(error)} />}
            {question && <Question question={question} onAnswer={source.answer} />}
            {table && <Outcome table={table} onAskAgain={Object.keys(source.answers).length > 0 && source.askAgain} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({cells: {maxHeight: 124}});
