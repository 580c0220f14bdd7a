import {addCottage, addLighthouse} from './buildings.js';
import {addIsland, addSea} from './island.js';
import {ALOFT, WHOLE_ISLAND, addStory} from './story.js';
import {addBalloon, addSailboat} from './vessels.js';

export const lighthouse = {
    key: 'lighthouse',
    title: 'Lighthouse Island',
    kind: 'Branching story',
    textures: ['stripes.jpg', 'beam.png'],
    settings: {backdrop: 'dusk', ambient: 1.1, counters: [ALOFT], viewpoint: WHOLE_ISLAND},
    build(kit) {
        const vessels = {...addBalloon(kit), boat: addSailboat(kit)};
        const island = addIsland(kit);
        const buildings = {...addLighthouse(kit, island), ...addCottage(kit, island)};
        addSea(kit);
        addStory(kit, {...vessels, ...buildings});
    },
};
