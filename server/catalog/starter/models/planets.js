import {Color, MathUtils} from 'three';
import {C} from '../palette.js';
import {cratered} from './cratered.js';
import {ball, cone, fan, globe, group, lathe, model} from './kit.js';

// Rough coasts, as "longitude,latitude".
const LANDS = [
    [C.white, '-55,60 -42,60 -20,72 -22,82 -68,80'],
    [C.sand, '-16,16 36,14 32,31 10,35 -8,33'],
    [C.sand, '36,30 44,13 58,21 48,30 62,27 60,40 40,37'],
    [C.sand, '114,-22 131,-12 143,-12 153,-27 147,-39 131,-32 116,-35'],
    [C.green, '-17,16 -8,4 9,4 13,-12 18,-35 30,-32 40,-14 40,-3 51,11 37,16'],
    [
        C.green,
        '-166,68 -125,70 -95,68 -92,57 -80,52 -76,62 -56,52 -76,36 -81,26 -85,30 -97,28 -95,19 -87,20 -78,8 -84,9 -105,19 -124,39 -128,52 -146,60 -164,57',
    ],
    [C.green, '-78,8 -62,11 -50,1 -35,-7 -41,-22 -57,-37 -68,-55 -75,-49 -70,-19 -81,-5'],
    [
        C.green,
        '-9,37 -9,43 0,46 8,54 6,62 25,71 60,68 100,77 179,69 160,58 140,54 128,36 120,38 121,27 108,20 108,10 99,8 92,22 78,8 70,23 58,27 38,38 24,38 14,44 2,41',
    ],
    [C.green, '-6,50 2,51 -3,59 -8,55'],
    [C.green, '96,4 106,-8 148,-9 136,-1 117,6'],
    [C.green, '44,-25 48,-24 50,-13 44,-17'],
].map(([color, coast]) => ({color, coast: coast.split(' ').map((point) => point.split(',').map(Number))}));

function isInside(coast, [x, y]) {
    const crossings = coast.filter(([ax, ay], index) => {
        const [bx, by] = coast.at(index - 1);
        return ay > y !== by > y && x < ax + ((bx - ax) * (y - ay)) / (by - ay);
    });
    return crossings.length % 2 === 1;
}

function earthColor({x, y, z}) {
    const place = [Math.atan2(x, z), Math.asin(y)].map(MathUtils.radToDeg);
    return place[1] > 78 || place[1] < -68 ? C.white : (LANDS.find(({coast}) => isInside(coast, place))?.color ?? C.blue);
}

const swirl = ({x, y, z}) => Math.sin(4 * x + 2 * Math.sin(5 * y)) + Math.sin(5 * z + 3 * y) * Math.cos(3 * x);

const blend = (from, to, amount) => new Color(from).lerp(new Color(to), MathUtils.clamp(amount, 0, 1));

const banded = (colors) => ball(1, ({y}) => colors[Math.floor((Math.acos(y) / Math.PI) * 14) % colors.length], 40);

const onSurface = (piece, up, across) => group(piece.at(0, 0, 0.975)).turn(-up, across);

const rings = (bands) => bands.map(([from, to, color]) => lathe(`${from},0 ${to},0 ${to},0.02 ${from},0.02 ${from},0`, color, 48));

export const PLANETS = [
    model('Sun', 1.4, 'star sky day light', () => [
        globe(1, C.gold, 3).faceted().finish('glow'),
        fan(12, (ray) =>
            cone(0.2, ray % 2 ? 0.34 : 0.5, C.orange, 6)
                .at(0, 1.08)
                .finish('glow'),
        ),
    ]),
    model('Mercury', 0.3, 'planet', () => cratered({count: 26, width: 0.22, detail: 11}, ['#8F7A66', '#B59E86', '#C9B59E'])),
    model('Venus', 0.5, 'planet', () => globe(1, (face) => blend(C.sand, '#DB9040', 0.5 + 0.5 * Math.sin(7 * face.y + 0.9 * swirl(face))), 7).faceted()),
    model('Earth', 0.55, 'planet globe world geography', () => globe(1, earthColor, 20).turn(0, 40)),
    model('Moon', 0.3, 'night sky craters planet', () => cratered({count: 17, width: 0.29, detail: 11}, ['#A6ABB6', C.silver, '#E8EAEE'])),
    model('Mars', 0.4, 'planet red', () =>
        globe(1, (face) => blend(blend('#E88556', '#A84A36', 0.35 + 0.35 * swirl(face)), C.white, 14 * Math.abs(face.y) - 12.3), 7).faceted(),
    ),
    model('Jupiter', 1, 'planet gas giant', () => [
        banded([C.wood, C.oak, C.cream, C.oak, C.cream, '#C9794F', C.cream]),
        onSurface(ball(0.2, C.brick).size(1.4, 0.85, 0.22), -12, 35),
    ]),
    model('Saturn', 1.5, 'planet rings gas giant', () =>
        group(
            banded([C.oak, C.sand, '#E6BE80', C.sand]),
            rings([
                [1.25, 1.5, C.wood],
                [1.52, 1.85, C.sand],
                [1.92, 2.1, C.oak],
            ]),
        ).turn(8, 0, 20),
    ),
    model('Uranus', 1, 'planet rings ice giant', () =>
        group(
            banded(['#8FDAD9', '#A4E3E0']),
            rings([
                [1.4, 1.5, C.sky],
                [1.56, 1.6, C.ice],
            ]),
        ).turn(0, -25, 75),
    ),
    model('Neptune', 0.7, 'planet blue ice giant', () => [
        banded(['#3D6FD1', '#4780DC', '#3D6FD1', '#5B95E6']),
        onSurface(ball(0.16, '#2B4FA3').size(1.5, 0.9, 0.24), 5, 20),
    ]),
];
