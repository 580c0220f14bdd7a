import {domainOf, isWebAddress, typedAddress} from '../address.js';

test.each([
    ['example.org', 'https://example.org/'],
    ['  WWW.Example.org/A b?c=d \n', 'https://www.example.org/A%20b?c=d'],
    ['example.org:8443/x', 'https://example.org:8443/x'],
    ['//example.org', 'https://example.org/'],
    ['HTTP://example.org', 'http://example.org/'],
    ['https://ann:secret@example.org/', 'https://example.org/'],
    ['localhost:8080', 'http://localhost:8080/'],
    ['127.0.0.1:8080/a', 'http://127.0.0.1:8080/a'],
    ['localhost.example.org', 'https://localhost.example.org/'],
])('%j is read as %s', (typed, address) => expect(typedAddress.parse(typed)).toBe(address));

test.each(['View-Source:https://example.org', 'file:///notes.txt', 'data:text/html,hi', 'intent://x', 'scenelark://p/1', 'about:blank'])(
    '%s is refused',
    (typed) => {
        expect(typedAddress.safeParse(typed).error.issues[0].message).toBe('Only http and https pages can be opened');
        expect(isWebAddress(typed)).toBe(false);
    },
);

test.each(['', 'chairs', 'red chairs.org', 'https://', 'tel:555'])('%j is no address', (typed) => {
    expect(typedAddress.safeParse(typed).error.issues[0].message).toMatch(/such as example.org/);
});

test('a long domain keeps the end that says whose it is', () => {
    expect(domainOf('https://www.example.org/a')).toBe('example.org');
    expect(domainOf('https://bank.example.com.sign-in.example.org', 20)).toBe('…sign-in.example.org');
});
