import {useEffect, useState} from 'react';
import {missingCharacters} from 'core/text/fonts';
import {MAX_TEXT_LENGTH} from 'core/text/schema';
import {loadFonts} from 'stage/text/loadFonts';
import {Button, Notice, TextField} from 'app/components';
import {useEditor} from '../hooks';
import {Panel} from '../Panel';
import {TextStyleFields} from './TextStyleFields';
import {useTextDraft} from './useTextDraft';

function useMissingCharacters(font, content) {
    const {stage, onRefusal} = useEditor();
    const [missing, setMissing] = useState('');
    useEffect(() => {
        let wanted = true;
        loadFonts(stage.fonts, {font, content}).then((fonts) => wanted && setMissing(missingCharacters(fonts, content).join(' ')), onRefusal);
        return () => {
            wanted = false;
        };
    }, [stage, font, content, onRefusal]);
    return missing;
}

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
