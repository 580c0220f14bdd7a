import {between, plus, times, viewOf} from './placing.js';

const GAUGES = ['Hills', 'Coast', 'Valley'];

const MONTHS = [
    ['Jul', 44, 30, 14],
    ['Aug', 60, 38, 20],
    ['Sep', 54, 42, 16],
    ['Oct', 78, 52, 28],
    ['Nov', 96, 64, 34],
];

const rainColumn = (name) => ({name, type: 'number', suffix: 'mm'});
const byMonth = (title, rows) => ({title, columns: [{name: 'Month', type: 'text'}, ...GAUGES.map(rainColumn)], rows});

const runningTotals = () =>
    MONTHS.map(([month], index) => [month, ...GAUGES.map((_, gauge) => MONTHS.slice(0, index + 1).reduce((sum, row) => sum + row[gauge + 1], 0))]);

function showers() {
    const rows = GAUGES.flatMap((gauge, index) =>
        times(14, () => {
            const [wind, hours] = [between(5, 60), between(1, 9)];
            return [gauge, wind, 1 + hours * 0.6 + wind * [0.6, 0.34, 0.1][index] * between(0.85, 1.15), hours].map((cell) =>
                cell === gauge ? cell : Math.round(cell),
            );
        }),
    );
    const columns = [{name: 'Gauge', type: 'text'}, {name: 'Wind', type: 'number', suffix: 'km/h'}, rainColumn('Rain'), {name: 'Hours', type: 'number'}];
    return {title: 'Every shower', columns, rows};
}

const PLACES = {bars: [0, 0, 0], lines: [3.3, 0, 0], scatter: [6.6, 0, 0]};

const facing = (place, angles) => viewOf(plus(place, [-0.16, 0.6, 0]), {away: 6, side: -18, above: 20, ...angles});

function build(kit) {
    const allGauges = {across: 0, values: [1, 2, 3]};
    kit.chart('Rain by month', byMonth('Rain by month', MONTHS), {type: 'bars', ...allGauges}, {at: PLACES.bars});
    kit.chart('Rain so far', byMonth('Rain so far', runningTotals()), {type: 'lines', ...allGauges}, {at: PLACES.lines});
    kit.chart('Every shower', showers(), {type: 'scatter', across: 1, values: [2], depth: 3, group: 0, label: null}, {at: PLACES.scatter});

    kit.step('A rainy autumn', 'Three rain gauges, five months. These figures are made up: edit a chart to put in your own.', facing(PLACES.bars));
    kit.step(
        'November pours',
        'The hills caught 96 mm, more than twice their July rain. Tap any bar to read its value.',
        viewOf(plus(PLACES.bars, [0.3, 0.6, 0]), {away: 4, side: -30, above: 16}),
    );
    kit.step('The gap grows', 'Month by month it adds up: 332 mm in the hills, and only 112 mm in the sheltered valley.', facing(PLACES.lines));
    kit.step(
        'Blame the wind',
        'Each dot is one shower. The harder the wind blows, the more rain it drives onto the hills.',
        facing(PLACES.scatter, {side: -10}),
    );
    kit.step(
        'The whole picture',
        'High ground gets three times the valley’s rain. Drag to look around the data for yourself.',
        facing(PLACES.bars, {away: 6.8, side: 28, above: 32}),
    );
}

export const dataStory = {
    key: 'dataStory',
    title: 'A Rainy Autumn',
    kind: 'Data story',
    textures: [],
    settings: {backdrop: 'day', viewpoint: facing(PLACES.bars)},
    build,
};
