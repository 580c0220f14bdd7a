import fc from 'fast-check';
import {checkRecord} from '../../scene/index.js';
import {decodeTable, readTable} from '../table/readTable.js';

const ID = '00000000-0000-4000-8000-000000000001';
const ROWS = [
    ['Zürich', 1234.5, 12],
    ['São Paulo', -60.25, null],
    ['Cork', 54, 7],
];

function refusal(text, answers) {
    try {
        readTable(text, answers);
    } catch (error) {
        return error;
    }
    throw new Error('The table was read');
}

/** The rows that each answer to a table's question gives. */
function outcomes(text) {
    const {code, key, options} = refusal(text);
    expect(code).toBe('ambiguous');
    return options.map(({value}) => readTable(text, {[key]: value}).rows);
}

describe('a table as people save it', () => {
    test.each([
        ['clean', 'Town,Rain,Days\nZürich,1234.5,12\nSão Paulo,-60.25,\nCork,54,7'],
        ['pasted', 'Town\tRain\tDays\nZürich\t1,234.5\t12\nSão Paulo\t−60.25\t\nCork\t54\t7\n'],
        ['semicolons and decimal commas', 'Town;Rain;Days\nZürich;1.234,5;12\nSão Paulo;-60,25;n/a\nCork;54;7'],
        ['quoted decimal commas', 'Town, Rain, Days\nZürich, "1\u202F234,5", 12\nSão Paulo, "-60,25", -\nCork, 54, 7'],
        ['a BOM, CRLF and blank rows', '\uFEFFTown,Rain,Days\r\n\r\nZürich,1234.5,12\r\n,,\r\nSão Paulo,-60.25,#DIV/0!\r\nCork,54,7\r\n\r\n'],
        ['a title and notes', 'Rain, by town\nYear;2024\n\nTown;Rain;Days\nZürich;1234,5;12\nSão Paulo;-60,25;\nCork;54;7\n\nSource: the survey'],
        ['currency and percent', "Town;Rain;Days\nZürich;$1'234.50;12%\nSão Paulo;($60.25);\nCork;54;7 %"],
        ['decomposed accents', 'sep=;\nTown;Rain;Days;\nZu\u0308rich;1234.5;12;\nSa\u0303o Paulo;60.25-;;\nCork;54;7;'],
        ['a total', 'Town,Rain,Days\nZürich,1234.5,12\nSão Paulo,-60.25,\nCork,54,7\nTotal,1228.25,19'],
        ['Markdown', '| Town | Rain | Days |\n|---|---:|---|\n| Zürich | 1234.5 | 12 |\n| São Paulo | -60.25 | |\n| Cork | 54 | 7 |'],
    ])('%s', (_, text) => {
        const table = readTable(decodeTable(new TextEncoder().encode(text)));
        expect(table.rows).toEqual(ROWS);
        expect(table.columns.map(({name}) => name)).toEqual(['Town', 'Rain', 'Days']);
    });

    test('keeps its title and units, and says what was left out', () => {
        const table = readTable('Bake sale,,\nClass,Raised,Share\n7A,12 €,40%\n7B,18 €,60%\nTotal,30 €,100%');
        expect(table).toMatchObject({title: 'Bake sale', notes: ['Left out row 5, “Total”.'], columns: [{type: 'text'}, {suffix: '€'}, {suffix: '%'}]});
    });

    test.each([
        ['years', ',2023,2024\nOslo,5,6\nRome,7,8', ['Column 1', '2023', '2024']],
        ['units', 'Town,Rain,Heat\n,mm,°C\nOslo,5,6\nRome,7,8', ['Town', 'Rain (mm)', 'Heat (°C)']],
        ['groups', ',Rain,\nTown,May,June\nOslo,5,6\nRome,7,8', ['Town', 'Rain May', 'Rain June']],
        ['repeats', 'Town,Rain,Rain\nOslo,5,6\nTown,Rain,Rain\nRome,7,8', ['Town', 'Rain', 'Rain 2']],
    ])('reads a header of %s', (_, text, names) => {
        const table = readTable(text);
        expect(table.columns.map(({name}) => name)).toEqual(names);
        expect(table.rows.flat()).toEqual(['Oslo', 5, 6, 'Rome', 7, 8]);
    });

    test.each([
        ['2024-03-01', '2024-03-21T14:30:00Z'],
        ['1/3/2024', '21/3/2024 14:30'],
        ['3/1/24', '3/21/24 2:30 PM'],
        ['1 Mar 2024', 'March 21, 2024 14:30'],
    ])('reads the dates %s and %s', (first, second) => {
        expect(readTable(`Day;Rain\n${first};1\n${second};2`).rows.map(([day]) => day)).toEqual(['2024-03-01', '2024-03-21 14:30']);
    });

    test('reads one column of decimal commas as one column', () => {
        expect(readTable('Rain\n1,5\n2,25').rows).toEqual([[1.5], [2.25]]);
    });

    test('keeps a last row whose value is missing', () => {
        expect(readTable('Month,Rain\nJul,44\nAug,').rows[1]).toEqual(['Aug', null]);
    });
});

describe('an ambiguous table is asked about', () => {
    test('a mark that may be for thousands or decimals', () => {
        const text = 'Town;People\nAlta;1,250\nBodø;980';
        expect(refusal(text).message).toBe('Row 2: what does the comma in “1,250” mean?');
        expect(outcomes(text).map((rows) => rows[0][1])).toEqual([1250, 1.25]);
    });

    test('unless another column settles it', () => {
        expect(readTable('Town;People;Area\nAlta;1.250;3,5').rows).toEqual([['Alta', 1250, 3.5]]);
    });

    test('a day and month that could change places', () => {
        expect(outcomes('Day,Rain\n01/02/2024,1\n01/03/2024,2').map((rows) => rows[0][0])).toEqual(['2024-02-01', '2024-01-02']);
    });

    test('a first row that may be data', () => {
        expect(outcomes('Jul,44\nAug,60').map((rows) => rows.length)).toEqual([1, 2]);
    });

    test.each([
        ['lots', 'Row 3: “lots” in “Rain” isn’t a number.'],
        ['1.2k', 'Row 3: “1.2k” in “Rain” isn’t in the same unit as the rest.'],
    ])('the odd cell %s', (cell, message) => {
        const text = `Month,Rain,Days\nJul,44,1\nAug,${cell},2\nSep,54,3`;
        expect(refusal(text).message).toBe(message);
        expect(outcomes(text).map((rows) => rows[1][1])).toEqual([null, cell]);
    });
});

describe('a table that can’t be charted is refused with the cause', () => {
    const rows = (count) => `n,v\n${'a,1\n'.repeat(count)}`;
    test.each([
        [' \n', /empty/],
        ['Month,Rain', /no rows/],
        ['Month Rain\nJul 44', /Separate the cells/],
        ['Month,Rain\nJul,44\nAug,60,5', /^Row 3 has 3 cells, but the header has 2/],
        ['Month,Rain\nJul,44,5\nAug,60,5', /^Row 2 has 3 cells/],
        ['Month,Rain\nJul,44\n"Aug,60\nSep,54', /^Row 3 has a quotation mark/],
        ['Month;Rain\nJul;4.5\nAug;6,5', /“4.5” in row 2 and “6,5” in row 3/],
        ['Day,Rain\n13/01/2024,1\n01/13/2024,2', /month first in row 3/],
    ])('%j', (text, message) => {
        expect(refusal(text)).toMatchObject({code: 'invalid', message: expect.stringMatching(message)});
    });

    test('past a limit', () => {
        expect(readTable(rows(5000)).rows).toHaveLength(5000);
        for (const text of [rows(5001), rows(400000), rows(600000), `${'a,'.repeat(41)}\n${'1,'.repeat(41)}`]) {
            expect(refusal(text).code).toBe('limit');
        }
    });

    test('a workbook or an old encoding', () => {
        expect(() => decodeTable(Uint8Array.of(0x5a, 0xfc, 0x72))).toThrow(/CSV UTF-8/);
        expect(refusal('PK\x03\x04\x14\0').message).toMatch(/CSV UTF-8/);
    });
});

test('any text gives a table that can be stored, or a message for the user', () => {
    const piece = fc.constantFrom(',', ';', '\t', '\n', '\n', '"', '1', '2,5', '1.000', '-', 'a', '$', '%', ' ', '1/2/2024', 'Total', '9e999', '😀');
    const property = fc.property(fc.array(piece, {maxLength: 40, size: 'max'}), fc.nat(1), (pieces, choice) => {
        const answers = {};
        for (;;) {
            let table;
            try {
                table = readTable(pieces.join(''), answers);
            } catch (error) {
                if (error.code !== 'ambiguous') {
                    return error.name === 'AppError';
                }
                answers[error.key] = error.options[choice].value;
                continue;
            }
            checkRecord('tables', {id: ID, objectId: ID, ...table});
            return table.rows.every((row) => row.length === table.columns.length);
        }
    });
    fc.assert(property, {seed: 9, numRuns: 3000});
});

test('dates that a spreadsheet saved as counts of days are asked about', () => {
    const text = 'Date,Visitors\n45372,45000\n45384.5,52000';
    expect(() => readTable(text)).toThrow('is “45372” in “Date” a spreadsheet’s way of writing a date?');
    const cellsWhen = (answer) => readTable(text, {'serial:0': answer}).rows.flat();
    expect(cellsWhen(true)).toEqual(['2024-03-21', 45000, '2024-04-02 12:00', 52000]);
    expect(cellsWhen(false)).toEqual([45372, 45000, 45384.5, 52000]);
});
