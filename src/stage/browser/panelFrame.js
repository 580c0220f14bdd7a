import {BufferAttribute, BufferGeometry, ExtrudeGeometry, Group, Mesh, MeshBasicMaterial, PlaneGeometry, Shape} from 'three';
import {flatText} from 'core/text/geometry';

const COLORS = {frame: '#17343A', page: '#F7F5F0', onFrame: '#EDF2F5', onPage: '#1B2226', hint: '#0B6E69'};
const CORNER_POINTS = 18;

// Layers this thin would flicker from afar, so each is also pulled forward in the depth buffer.
const unlit = (color, layer = 0) => new MeshBasicMaterial({color, toneMapped: false, polygonOffset: true, polygonOffsetUnits: -4 * layer});

function slab({width, height, depth, point}) {
    const radius = CORNER_POINTS * point;
    const outline = new Shape();
    [1, -1, -1, 1].forEach((side, quarter) => {
        const [x, y] = [side * (width / 2 - radius), (quarter < 2 ? 1 : -1) * (height / 2 - radius)];
        outline.absarc(x, y, radius, (quarter * Math.PI) / 2, ((quarter + 1) * Math.PI) / 2);
    });
    const geometry = new ExtrudeGeometry(outline, {depth, bevelEnabled: false, curveSegments: 4}).translate(0, 0, -depth / 2);
    return Object.assign(new Mesh(geometry, unlit(COLORS.frame, -1)), {castShadow: true});
}

/** What GL draws of a Web Panel of `size`: a window with the site's name in its bar, and a poster where the page goes. */
export function createPanelFrame(size) {
    const {page, point, height, depth, bar} = size;
    const middle = height / 2 - bar - (page.height * point) / 2;
    const plane = new Mesh(new PlaneGeometry(), unlit(COLORS.page));
    plane.scale.set(page.width * point, page.height * point, 1);
    plane.position.set(0, middle, depth / 2 + point);

    // Words lie on the poster and under the hole, so a live page covers them and a thumbnail keeps them.
    function line(color, points, y) {
        const material = Object.assign(unlit(color, 1), {depthWrite: false});
        const mesh = Object.assign(new Mesh(new BufferGeometry(), material), {visible: false, renderOrder: 0.5});
        function write(fonts, text) {
            const {positions, width} = flatText(fonts, text);
            const em = Math.min(points, (0.88 * page.width) / width) * point;
            mesh.geometry.dispose();
            mesh.geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3));
            mesh.scale.setScalar(em);
            mesh.position.set((-width * em) / 2, y - 0.32 * em, depth / 2 + 2 * point);
            mesh.visible = true;
        }
        return {mesh, write};
    }

    const title = line(COLORS.onFrame, 26, (height - bar) / 2);
    const name = line(COLORS.onPage, 52, middle + 32 * point);
    const hint = line(COLORS.hint, 34, middle - 38 * point);
    return {
        object3d: new Group().add(slab(size), plane, title.mesh, name.mesh, hint.mesh),
        plane,
        write(fonts, words) {
            [title, name].forEach(({write}) => write(fonts, words.domain));
            hint.write(fonts, words.hint);
        },
    };
}
