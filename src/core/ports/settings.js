/**
 * Small JSON values that belong to the device, whoever is signed in.
 *
 * @typedef {object} Settings
 * @property {(key: string) => Promise<any>} get null when there is none
 * @property {(key: string, value: any) => Promise<void>} set
 * @property {(key: string) => Promise<void>} remove
 */
