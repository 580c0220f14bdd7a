import {MAX_TEXT_LENGTH} from 'core/text/schema';
import {Button, Notice, TextField} from 'app/components';
import {useEditor} from '../hooks';
import {Panel} from '../Panel';
import {TextStyleFields} from './TextStyleFields';
import {useMissingCharacters} from './useMissingCharacters';
import {useTextDraft} from './useTextDraft';

function TextEditor(subject) {
    const {closePanel} = useEditor();
    const {content, length, font, problem, write, bind} = useTextDraft(subject);
    const missing = useMissingCharacters(font, content);
    return (
        <Panel title="Text" subtitle={`${length} of ${MAX_TEXT_LENGTH}`} actions={<Button small variant="plain" label="Done" onPress={closePanel} />}>
            <TextField
                label="Content"
                hideLabel
                multiline
                autoFocus={!content}
                placeholder="Type something"
                value={content}
                error={problem}
                onChangeText={write}
            />
            {Boolean(missing) && <Notice tone="warning" message={`No font here has ${missing}`} detail="It stays in your text and is drawn as a box." />}
            <TextStyleFields bind={bind} />
        </Panel>
    );
}

export const TextPanel = ({id, labelFor}) => <TextEditor key={id ?? labelFor} {...{id, labelFor}} />;
