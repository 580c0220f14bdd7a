/**
 * Sizes and orbits are squeezed to fit a screen, but keep their order. `place` is the angle around the Sun, `day` and
 * `year` are the seconds of one turn and one orbit, and `tilt` is the real lean of the axis.
 */
export const PLANETS = [
    {
        name: 'Mercury',
        look: {texture: 'rock.jpg', size: 0.17},
        course: {radius: 0.85, place: 115, tilt: 0, day: 60, year: 6},
        heading: 'Swift Mercury',
        caption: 'The smallest planet is also the closest to the Sun. Its whole year lasts only 88 of our days.',
    },
    {
        name: 'Venus',
        look: {texture: 'venus.jpg', size: 0.36},
        course: {radius: 1.25, place: -75, tilt: 177, day: 60, year: 10},
        heading: 'Scorching Venus',
        caption: 'Its thick air traps the heat, which makes Venus the hottest planet: about 465 °C, day and night.',
    },
    {
        name: 'Earth',
        look: {texture: 'earth.jpg', size: 0.44},
        course: {radius: 1.8, place: -8, tilt: 23, day: 20, year: 15},
        hasMoon: true,
        heading: 'Earth, our home',
        caption: 'The third planet circles the Sun once a year. Sunlight reaches it in about eight minutes.',
    },
    {
        name: 'Mars',
        look: {texture: 'mars.jpg', size: 0.26},
        course: {radius: 2.35, place: 27, tilt: 25, day: 20, year: 20},
        heading: 'Rusty Mars',
        caption: 'Rust in its dust turns Mars red. Its tallest volcano is more than twice as high as Mount Everest.',
    },
    {
        name: 'Jupiter',
        look: {texture: 'jupiter.jpg', size: 0.82},
        course: {radius: 3, place: -154, tilt: 3, day: 10, year: 30},
        heading: 'Giant Jupiter',
        caption: 'Jupiter weighs more than all the other planets together. Its red spot is a storm about as wide as Earth.',
    },
    {
        name: 'Saturn',
        look: {texture: 'saturn.jpg', size: 0.66},
        course: {radius: 4.1, place: 163, tilt: 27, day: 12, year: 40},
        hasRings: true,
        heading: 'Ringed Saturn',
        caption: 'The rings are countless pieces of ice, some as small as sand and some as big as a house.',
    },
    {
        name: 'Uranus',
        look: {color: '#9ADFE3', size: 0.5},
        course: {radius: 5.1, place: -171, tilt: 98, day: 15, year: 60},
        heading: 'Tilted Uranus',
        caption: 'Uranus spins on its side. Each pole gets 42 years of daylight, and then 42 years of night.',
    },
    {
        name: 'Neptune',
        look: {texture: 'neptune.jpg', size: 0.48},
        course: {radius: 6.2, place: 175, tilt: 28, day: 15, year: 120},
        heading: 'Windy Neptune',
        caption: 'The farthest planet has the fastest winds. One trip around the Sun takes it 165 years.',
    },
];
