/**
 * One account's SQLite database, from `ports.openDatabase(name)`.
 *
 * Calls run one at a time, so a query never joins someone else's transaction. Inside a transaction use only its `tx`:
 * awaiting the database itself there would wait for ever. Only a statement that starts with SELECT returns rows.
 * A full disk rejects with an AppError whose code is 'diskFull', and the transaction is rolled back.
 *
 * @typedef {object} Queries
 * @property {(sql: string, params?: Array) => Promise<object[]>} query one statement; booleans bind as 1 and 0
 *
 * @typedef {Queries & {transaction: <T>(work: (tx: Queries) => Promise<T>) => Promise<T>, close: () => Promise<void>}} Database
 */
export {};
