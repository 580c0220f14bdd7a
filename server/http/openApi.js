import * as z from 'zod';

const JSON_TYPE = 'application/json';
const BYTES = {type: 'string', format: 'binary'};
const SECURITY = {required: [{bearer: []}], optional: [{bearer: []}, {}], none: []};

const errorSchema = z.object({
    error: z.object({
        code: z.string().describe('For programs'),
        message: z.string().describe('For people'),
        field: z.string().optional().describe('The input at fault'),
        reason: z.string().optional().describe('A second line for people'),
    }),
});

function toJsonSchema(schema) {
    const {$schema, ...described} = z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});
    return described;
}

function parametersOf(schema, place) {
    const {properties = {}, required = []} = schema ? toJsonSchema(schema) : {};
    return Object.entries(properties).map(([name, {description, ...described}]) => ({
        name,
        in: place,
        description,
        required: place === 'path' || required.includes(name),
        schema: described,
    }));
}

function requestBodyOf({body, consumes, files = []}) {
    if (!body && !consumes) {
        return undefined;
    }
    const schema = body || files.length > 0 ? toJsonSchema(body ?? z.object({})) : BYTES;
    for (const name of files) {
        schema.properties[name] = BYTES;
        schema.required = [...(schema.required ?? []), name];
    }
    return {required: true, content: {[consumes ?? JSON_TYPE]: {schema}}};
}

function successOf({response, produces, status}) {
    const content = produces ? {[produces]: {schema: BYTES}} : response && {[JSON_TYPE]: {schema: toJsonSchema(response)}};
    return {[status ?? (content ? 200 : 204)]: {description: 'Done', content}};
}

function otherAnswersOf(route) {
    const meanings = {
        ...((route.body || route.query) && {400: 'A field is wrong'}),
        ...(route.auth !== 'none' && {401: 'The access token is missing, expired or revoked'}),
        ...((route.path.includes(':') || route.role) && {404: "Missing, or not the caller's to see"}),
        ...(route.limit && {429: 'Past a rate limit'}),
        ...route.errors,
    };
    const content = {[JSON_TYPE]: {schema: {$ref: '#/components/schemas/Error'}}};
    return Object.fromEntries(Object.entries(meanings).map(([status, description]) => [status, status < 400 ? {description} : {description, content}]));
}

/** The OpenAPI 3.1 description of these routes. */
export function describeApi(routes) {
    const paths = {};
    for (const route of routes) {
        const path = route.path.replace(/:(\w+)/g, '{$1}');
        paths[path] ??= {};
        paths[path][route.method] = {
            tags: [route.path.split('/')[1]],
            summary: route.summary,
            description: route.description,
            security: route.role ? [{bearer: [route.role]}] : SECURITY[route.auth],
            parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
            requestBody: requestBodyOf(route),
            responses: {...successOf(route), ...otherAnswersOf(route)},
        };
    }
    return {
        openapi: '3.1.0',
        info: {title: 'Scenelark API', version: '1'},
        paths,
        components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}, schemas: {Error: toJsonSchema(errorSchema)}},
    };
}
