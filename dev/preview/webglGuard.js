const MISSING = [
    'renderbufferStorageMultisample',
    'compressedTexImage2D',
    'compressedTexImage3D',
    'compressedTexSubImage2D',
    'compressedTexSubImage3D',
    'fenceSync',
    'isSync',
    'deleteSync',
    'clientWaitSync',
    'waitSync',
    'getSyncParameter',
    'getBufferSubData',
    'getFramebufferAttachmentParameter',
    'getRenderbufferParameter',
    'getTexParameter',
    'getUniform',
    'getVertexAttrib',
    'getVertexAttribOffset',
    'getActiveUniformBlockParameter',
];
const READABLE_BINDINGS = ['ARRAY_BUFFER_BINDING', 'ELEMENT_ARRAY_BUFFER_BINDING'];
// expo-gl never converts colours, so being told not to is harmless.
const HONOURED_STORAGE = ['UNPACK_FLIP_Y_WEBGL', 'UNPACK_ALIGNMENT', 'UNPACK_COLORSPACE_CONVERSION_WEBGL'];
// A browser needs the second to free a context; a phone frees it with the view.
const WHOLE_EXTENSIONS = ['EXT_texture_filter_anisotropic', 'WEBGL_lose_context'];

/** Makes a browser's WebGL throw wherever expo-gl throws or silently does the wrong thing on a phone. */
export function guardWebGl(gl = WebGL2RenderingContext.prototype) {
    function refuse(method, reason, applies = () => true) {
        const original = gl[method];
        gl[method] = function (...args) {
            if (applies(...args)) {
                throw new Error(`${method} would fail on a phone: expo-gl ${reason}.`);
            }
            return original.apply(this, args);
        };
    }

    const valuesOf = (names) => new Set(names.map((name) => gl[name]));
    const unreadable = valuesOf(Object.keys(gl).filter((name) => name.includes('_BINDING') && !READABLE_BINDINGS.includes(name)));
    const honoured = valuesOf(HONOURED_STORAGE);

    MISSING.forEach((method) => refuse(method, 'lacks it'));
    refuse('getParameter', 'cannot read this binding', (name) => unreadable.has(name));
    refuse('pixelStorei', 'ignores this setting', (name, value) => value && !honoured.has(name));
    refuse('bufferSubData', 'ignores the source offset and length', (_target, _at, _data, offset, length) => offset || length);

    const {getExtension} = gl;
    gl.getExtension = function (name) {
        if (WHOLE_EXTENSIONS.includes(name)) {
            return getExtension.call(this, name);
        }
        // A phone has only its driver's extensions, and they come without their constants and methods.
        return !name.startsWith('WEBGL_') && getExtension.call(this, name) ? {} : null;
    };
}
