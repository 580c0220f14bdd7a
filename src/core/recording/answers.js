import base64 from 'base64-js';

/**
 * The script that gives the encoder page a call's `{value}` or `{error}`. A web view keeps each script for minutes, and a
 * copy of every string in it, so bytes travel in a comment instead.
 */
export function answerScript(id, {value, error}) {
    return value instanceof Uint8Array
        ? `answer(${JSON.stringify({id})}, () => {/*${base64.fromByteArray(value)} */})`
        : `answer(${JSON.stringify({id, value, error})})`;
}

export const bytesCarriedBy = (carrier) => base64.toByteArray(String(carrier).slice('() => {/*'.length, -' */}'.length));
