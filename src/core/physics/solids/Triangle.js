import {createFace, mostAlong} from './faces.js';

/** A Solid (see faces.js) without thickness. Most triangles near a body are never touched, so their faces wait until asked for. */
export class Triangle {
    constructor(points) {
        this.padding = 0;
        this.corners = points.map(({x, y, z}) => ({x, y, z}));
        this.first = this.corners[0];
        this.second = this.corners[1];
        this.third = this.corners[2];
        this.bothFaces = null;
    }

    get faces() {
        return (this.bothFaces ??= [createFace(this.corners), createFace(this.corners.slice().reverse())]);
    }

    farthest(x, y, z) {
        const {first, second, third} = this;
        const one = first.x * x + first.y * y + first.z * z;
        const two = second.x * x + second.y * y + second.z * z;
        const three = third.x * x + third.y * y + third.z * z;
        return one >= two && one >= three ? first : two >= three ? second : third;
    }

    faceToward(x, y, z) {
        return mostAlong(this.faces, x, y, z);
    }

    cornersToward() {
        return this.corners;
    }

    lineToward(x, y, z) {
        const hindmost = mostAlong(this.corners, -x, -y, -z);
        return this.corners.filter((corner) => corner !== hindmost);
    }
}
