import {existsSync} from 'node:fs';
import {AppError} from '../src/core/errors.js';

/** Runs a command-line entry point with .env loaded. What the operator can put right is one sentence, with no stack. */
export async function runProgram(program) {
    try {
        if (existsSync('.env')) {
            process.loadEnvFile();
        }
        await program(process.env);
    } catch (error) {
        console.error(error instanceof AppError ? error.message : error);
        process.exit(1);
    }
}
