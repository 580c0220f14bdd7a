import {viewOf} from '../../src/core/templates/placing.js';

const cover = (target, angles) => ({width: 900, height: 630, viewpoint: viewOf(target, angles)});

export const COVERS = {
    solarSystem: cover([0, 0.88, -0.5], {away: 8, above: 29}),
    lighthouse: cover([0, 1.3, 0], {away: 8.3, side: 8, above: 15}),
    dataStory: cover([-0.12, 0.56, 0], {away: 3.8, side: -14, above: 18}),
    blossomTree: cover([0, 0.81, 0], {away: 3.9, side: 6, above: 12}),
    bowling: {...cover([0.04, 0.5, -2.2], {away: 8.6, side: -5, above: 6}), fov: 17.5},
    dominoes: cover([-0.08, 0.05, 0.35], {away: 5.2, side: 4, above: 33}),
};

export const HERO = {width: 900, height: 810, seeThrough: true, viewpoint: viewOf([0.05, 0.78, 0], {away: 4, side: 6, above: 14})};
