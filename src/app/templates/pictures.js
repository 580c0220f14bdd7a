import blossomTree from './covers/blossomTree.jpg';
import bowling from './covers/bowling.jpg';
import dataStory from './covers/dataStory.jpg';
import dominoes from './covers/dominoes.jpg';
import lighthouse from './covers/lighthouse.jpg';
import solarSystem from './covers/solarSystem.jpg';
import beam from './textures/beam.png';
import boards from './textures/boards.jpg';
import earth from './textures/earth.jpg';
import jupiter from './textures/jupiter.jpg';
import marble from './textures/marble.jpg';
import mars from './textures/mars.jpg';
import neptune from './textures/neptune.jpg';
import rock from './textures/rock.jpg';
import saturn from './textures/saturn.jpg';
import stripes from './textures/stripes.jpg';
import sun from './textures/sun.jpg';
import venus from './textures/venus.jpg';

/** By each template's key. */
export const COVERS = {blossomTree, bowling, dataStory, dominoes, lighthouse, solarSystem};

export const TEXTURES = {
    'beam.png': beam,
    'boards.jpg': boards,
    'earth.jpg': earth,
    'jupiter.jpg': jupiter,
    'marble.jpg': marble,
    'mars.jpg': mars,
    'neptune.jpg': neptune,
    'rock.jpg': rock,
    'saturn.jpg': saturn,
    'stripes.jpg': stripes,
    'sun.jpg': sun,
    'venus.jpg': venus,
};
