import {authenticate} from '../services/apiClient.js';

export const SAMPLE_ACCOUNTS = [
    {email: 'maker@example.test', password: 'paper-lantern-42', displayName: 'Sample Maker'},
    {email: 'player@example.test', password: 'marble-garden-17', displayName: 'Sample Player'},
];

export const seedAccounts = (url) => Promise.all(SAMPLE_ACCOUNTS.map((account) => authenticate(url, 'signup', account)));
