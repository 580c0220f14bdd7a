import pino from 'pino';

// Database and mail errors carry queries, values and addresses, so only these fields are written.
export const describeError = (error) => ({type: error.name, message: error.message, code: error.code ?? error.parent?.code, stack: error.stack});

export const createLog = (level) => pino({level, serializers: {err: describeError}});
