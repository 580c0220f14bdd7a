import sharp from 'sharp';
import {Color, MathUtils, Vector3} from 'three';
import {ImprovedNoise} from 'three/examples/jsm/math/ImprovedNoise.js';
import {isLand} from './continents.js';
import {texturePath} from './files.js';

const {clamp, smoothstep} = MathUtils;
const perlin = new ImprovedNoise();

/** The colour at a share of the way through a list of colours. */
function ramp(colors, share) {
    const place = clamp(share, 0, 1) * (colors.length - 1);
    return new Color(colors[Math.floor(place)]).lerp(new Color(colors[Math.ceil(place)]), place % 1);
}

const tint = (color, other, share) => color.lerp(new Color(other), share);

/** A pixel as a place on a globe. Its noise is taken in space, so it has no seam. */
function placeAt(u, v) {
    const {x, y, z} = new Vector3().setFromSphericalCoords(1, Math.PI * v, 2 * Math.PI * u);
    const noise = (scale) =>
        [1, 2, 4].reduce((sum, octave) => sum + perlin.noise(x * scale * octave + 7, y * scale * octave + 3, z * scale * octave) / octave, 0);
    return {u, v, longitude: 360 * u - 180, latitude: 90 - 180 * v, noise};
}

function earth({longitude, latitude, noise}) {
    const dryness = 1 - Math.abs(Math.abs(latitude) - 24) / 16 + noise(3) - (longitude < -30 ? 0.6 : 0);
    const onLand = isLand(longitude + 2 * noise(9), latitude + 2 * noise(11));
    const ground = onLand ? ramp(['#3F9B4F', '#7DB85A', '#DCC47E'], dryness) : ramp(['#125BB5', '#2385D6'], 0.5 + noise(2));
    const iceLine = latitude > 0 && !onLand ? 78 : 67;
    tint(ground, '#F4F8FB', smoothstep(Math.abs(latitude) + 6 * noise(4), iceLine, iceLine + 3));
    return tint(ground, '#FFFFFF', 0.65 * smoothstep(noise(2.7) + 0.2 * Math.cos(latitude / 8), 0.35, 0.9));
}

function jupiter({longitude, latitude, noise}) {
    const wavy = latitude + 3 * noise(5);
    const bands = ramp(['#B4703F', '#DDB083', '#F3E1C2'], 0.58 + 0.4 * Math.cos(wavy / 5) + 0.16 * Math.sin(wavy / 1.9));
    return tint(bands, '#C9532F', 1 - smoothstep(Math.hypot((longitude + 60) / 17, (latitude + 20) / 9), 0.75, 1));
}

const GLOBE = [512, 256];

const TEXTURES = {
    'sun.jpg': [GLOBE, ({v, noise}) => ramp(['#FF9420', '#FFC23D', '#FFE680'], 1 - v + 0.16 * noise(7))],
    'rock.jpg': [GLOBE, ({noise}) => ramp(['#7C7772', '#B3ADA5', '#D8D3CB'], 0.55 + 0.6 * noise(3))],
    'venus.jpg': [GLOBE, ({latitude, noise}) => ramp(['#CF9A55', '#F1D79E'], 0.5 + 0.4 * Math.sin(latitude / 11 + 3 * noise(1.6)))],
    'earth.jpg': [[1024, 512], earth],
    'mars.jpg': [
        GLOBE,
        ({latitude, noise}) =>
            tint(ramp(['#8F3A20', '#D65C2E', '#EA8A4E'], 0.55 + 0.7 * noise(2.4)), '#FBEFE6', smoothstep(Math.abs(latitude) + 8 * noise(4), 73, 77)),
    ],
    'jupiter.jpg': [GLOBE, jupiter],
    'saturn.jpg': [GLOBE, ({latitude}) => ramp(['#C9A463', '#F1DDAA'], 0.6 + 0.3 * Math.cos(latitude / 5.5) + 0.15 * Math.sin(latitude / 2.1))],
    'neptune.jpg': [GLOBE, ({latitude, noise}) => ramp(['#2B52C4', '#5A8DF0'], 0.5 + 0.35 * Math.sin(latitude / 8 + 1.5 * noise(2)))],
    'marble.jpg': [GLOBE, ({noise}) => ramp(['#06204A', '#0A3F7E', '#0E5FA3', '#3CC0E4'], (0.5 + 0.5 * Math.sin(13 * noise(0.45))) ** 2)],
    'stripes.jpg': [[1024, 8], ({u}) => ramp(['#FFF4E0', '#F6A91E'], 0.5 + 12 * Math.cos(16 * Math.PI * u))],
    'boards.jpg': [[1020, 8], ({u}) => ramp(['#D39C58', '#EDC389'], 0.25 + 0.5 * (Math.floor(15 * u) % 2) + 0.2 * Math.sin(5 * Math.floor(15 * u)))],
    'beam.png': [[8, 128], ({v}) => Object.assign(new Color('#FFD66B'), {alpha: smoothstep(1 - v, 0, 0.8)})],
};

/** Paints the pictures that the templates wrap around shapes. */
export async function paintTextures() {
    for (const [name, [[width, height], colorAt]] of Object.entries(TEXTURES)) {
        const pixels = Buffer.alloc(4 * width * height);
        for (let index = 0; index < width * height; index++) {
            const color = colorAt(placeAt(((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height));
            pixels.writeUInt32BE(256 * color.getHex() + Math.round(255 * (color.alpha ?? 1)), 4 * index);
        }
        const picture = sharp(pixels, {raw: {width, height, channels: 4}});
        await (name.endsWith('.jpg') ? picture.jpeg({quality: 88, chromaSubsampling: '4:4:4'}) : picture).toFile(texturePath(name));
    }
}
