import {C} from '../palette.js';
import {times} from '../patterns.js';
import {around, ball, box, curved, group, lathe, model, pair, slab} from './kit.js';

const FOOT = '0,0 0.3,0 0.31,0.05 0.29,0.1 0.24,0.13 0.25,0.17 0.2,0.21';

/** A foot and a stem, with a collar at `height`. */
const stem = (height, color) =>
    lathe(`${FOOT} 0.14,${height * 0.55} 0.1,${height - 0.06} 0.19,${height - 0.04} 0.2,${height - 0.01} 0.1,${height + 0.02} 0,${height + 0.02}`, color, 24);

const chessman = (name, size, tags, build) => model(`Chess ${name}`, size, tags, () => group(build()).finish('gloss'));

export const CHESS = [
    chessman('Pawn', 0.16, 'token', () => [stem(0.55, C.oak), ball(0.17, C.oak, 20).at(0, 0.7)]),
    chessman('Rook', 0.18, 'tower', () => [
        lathe(`${FOOT} 0.17,0.4 0.155,0.62 0.23,0.7 0.23,0.82 0,0.82`, C.teal, 24),
        around(6, () => box(0.13, 0.13, 0.07, C.teal, 0.015).at(0, 0.79, 0.185)),
    ]),
    chessman('Knight', 0.2, 'horse', () => [
        lathe(`${FOOT} 0,0.21`, C.oak, 24),
        slab(
            '-0.13,0.22 0.14,0.22 0.13,0.38 0.01,0.6 0.08,0.66 0.24,0.6 0.29,0.68 0.08,0.88 0.02,0.9 -0.02,1 -0.08,0.88 -0.18,0.72 -0.2,0.5',
            0.1,
            C.oak,
            0.04,
        ),
        slab('-0.16,0.3 -0.08,0.93 -0.2,0.87 -0.29,0.7 -0.29,0.48', 0.04, C.wood, 0.01),
        pair((side) => ball(0.024, C.ink, 10).at(0.07, 0.79, side * 0.085)),
    ]),
    chessman('Bishop', 0.22, 'mitre', () => [
        stem(0.66, C.teal),
        lathe(curved('0.08,0.67 0.16,0.79 0.12,0.94 0,1.07', 12), C.teal),
        ball(0.05, C.gold).at(0, 1.09),
    ]),
    chessman('Queen', 0.25, 'crown', () => [
        stem(0.8, C.oak),
        lathe('0.1,0.8 0.12,0.95 0.21,1.1 0.14,1.09 0.08,1.16 0,1.18', C.oak),
        around(8, () => ball(0.034, C.gold, 10).at(0, 1.115, 0.195)),
        ball(0.055, C.gold).at(0, 1.22),
    ]),
    chessman('King', 0.28, 'crown', () => [
        stem(0.84, C.teal),
        lathe('0.1,0.84 0.13,0.98 0.2,1.12 0.1,1.18 0,1.19', C.teal),
        box(0.07, 0.25, 0.06, C.gold, 0.015).at(0, 1.17),
        box(0.2, 0.07, 0.06, C.gold, 0.015).at(0, 1.28),
    ]),
    model('Chessboard', 1.35, 'chess checkers draughts', () => [
        box(9, 0.4, 9, C.wood, 0.12),
        times(8, (row) => times(8, (column) => box(1, 0.04, 1, (row + column) % 2 ? C.navy : C.cream).at(column - 3.5, 0.39, row - 3.5))),
    ]),
];
