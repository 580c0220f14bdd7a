import {useDeferredValue, useMemo, useState} from 'react';
import {checkTableSize, decodeTable, readTable} from 'core/chart/table/readTable';
import {AppError} from 'core/errors';
import {usePorts} from 'app/providers/PortsProvider';

const EMPTY = {text: '', answers: {}};

function attempt({text, answers}) {
    try {
        return {table: readTable(text, answers)};
    } catch (error) {
        return error.code === 'ambiguous' ? {question: error} : {error};
    }
}

async function readPicked(picked, {files, newId}) {
    const path = `table-${newId()}`;
    checkTableSize(picked.size);
    try {
        await picked.copyTo(path);
        checkTableSize(await files.size(path));
        return decodeTable(await files.readBytes(path));
    } finally {
        await files.remove(path);
    }
}

/** Text that is typed, pasted or picked, and what it reads as: a `table`, a `question` to `answer`, or an `error`. */
export function useTableSource() {
    const ports = usePorts();
    const [source, setSource] = useState(EMPTY);
    const [failure, setFailure] = useState(null);
    const settled = useDeferredValue(source);
    const reading = useMemo(() => (settled.text || settled.fileName ? attempt(settled) : {}), [settled]);

    function setText(text, fileName) {
        setFailure(null);
        setSource({...EMPTY, text, fileName});
    }
    async function pick() {
        const [picked] = await ports.pickers.pickFiles();
        if (picked) {
            setText(await readPicked(picked, ports), picked.name);
        }
    }
    async function paste() {
        const text = await ports.clipboard.paste();
        if (!text.trim()) {
            throw new AppError('invalid', 'There is nothing to paste. Copy the cells in your spreadsheet first.');
        }
        setText(text);
    }

    return {
        ...source,
        ...reading,
        error: failure ?? reading.error,
        isStale: settled !== source,
        setText: (text) => setText(text),
        answer: (value) => setSource({...source, answers: {...source.answers, [reading.question.key]: value}}),
        askAgain: () => setSource({...source, answers: {}}),
        pick: () => pick().catch(setFailure),
        paste: () => paste().catch(setFailure),
    };
}
