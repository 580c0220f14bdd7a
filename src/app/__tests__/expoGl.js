import {readFileSync, readdirSync} from 'node:fs';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {fromRoot} from '../../../dev/root.js';

// A stand-in for expo-gl that draws nothing. It has just the constants and methods of the installed C++ source and, like
// that, holds calls back until a frame ends and answers nothing once its context is gone.

const folder = fromRoot('node_modules/expo-gl/common');
const source = readdirSync(folder)
    .filter((name) => name.startsWith('EXWebGL'))
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join('\n');
const listed = (pattern) => [...source.matchAll(pattern)].map((match) => match.slice(1));

const CONSTANTS = Object.fromEntries(listed(/^GL_CONSTANT\((\w+)\) \/\* *(\d+)/gm).map(([name, value]) => [name, Number(value)]));
const METHODS = listed(/^NATIVE_(?:WEBGL2_)?METHOD\((\w+)/gm).flat();
const UNIMPLEMENTED = listed(/^UNIMPL_NATIVE_METHOD\((\w+)/gm).flat();

const PARAMETERS = {[CONSTANTS.VERSION]: 'OpenGL ES 3.0', [CONSTANTS.UNPACK_FLIP_Y_WEBGL]: false};
const ANSWERS = {
    getParameter: (name) => PARAMETERS[name] ?? 4096,
    getProgramParameter: (_, name) => (name === CONSTANTS.LINK_STATUS ? true : 0),
    getShaderPrecisionFormat: () => ({precision: 23}),
};

function createContext() {
    const state = {frames: 0, made: 0, flushed: 0, lost: false};
    function call(name, args) {
        if (UNIMPLEMENTED.includes(name)) {
            throw new Error(`EXGL: ${name}() isn't implemented yet!`);
        }
        state.frames += Number(name === 'endFrameEXP');
        state.flushed = name.endsWith('EXP') ? state.made : state.flushed;
        return name.startsWith('create') ? {id: ++state.made} : (ANSWERS[name]?.(...args) ?? null);
    }
    const methods = METHODS.map((name) => [name, (...args) => (state.lost ? undefined : call(name, args))]);
    return {...CONSTANTS, ...Object.fromEntries(methods), state};
}

export function GLView({onContextCreate, style}) {
    const [gl, setGl] = useState(createContext);
    useEffect(() => onContextCreate(gl), [gl, onContextCreate]);
    return <View testID="gl" style={style} state={gl.state} onSurfaceCreate={() => setGl(createContext())} />;
}

GLView.takeSnapshotAsync = async ({state}, {framebuffer}) => {
    if (framebuffer.id > state.flushed) {
        throw new Error('No framebuffer bound');
    }
    return {uri: 'file:///cache/snapshot.jpeg'};
};
