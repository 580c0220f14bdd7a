import {useEffect, useState} from 'react';
import {missingCharacters} from 'core/text/fonts';
import {loadFonts} from 'stage/text/loadFonts';
import {useEditor} from '../hooks';

/** The characters of `content` that no bundled font has, with spaces between them. */
export function useMissingCharacters(font, content) {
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
