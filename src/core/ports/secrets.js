/**
 * Small JSON values that only this app on this device can read. They don't outlive the installation.
 *
 * @typedef {object} Secrets
 * @property {(key: string) => Promise<any>} get null when there is none
 * @property {(key: string, value: any) => Promise<void>} set
 * @property {(key: string) => Promise<void>} remove A missing one is no error.
 */
