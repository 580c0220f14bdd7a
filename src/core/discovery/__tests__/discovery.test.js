import {parseInput} from '../../fields.js';
import {appLinkOf, publicationIdIn, webLinkOf} from '../links.js';
import {listingFormSchema, publishSchema} from '../schema.js';
import {searchListings} from '../search.js';
import {tagsInText} from '../tags.js';

const ID = '0b6e6900-1111-4222-8333-444455556666';

describe('tags', () => {
    const form = {title: 'Desk', visibility: 'public', allowRemix: true};

    test('spellings of one tag become one, before they are counted', () => {
        const tags = ['#Art', 'art', ' ART ', 'ａｒｔ', '', '#', 'Low  Poly'];
        expect(parseInput(publishSchema, {...form, sceneId: ID, tags}).tags).toEqual(['art', 'low poly']);
    });

    test.each([
        ['art, low poly,', ['art', 'low poly']],
        ['#Art #sea', ['art', 'sea']],
        ['c#; cafe\u0301，café', ['c#', 'café']],
    ])('the line %j', (line, tags) => expect(tagsInText(line)).toEqual(tags));

    test.each([
        ['a,b,c,d,e,f', 'Use at most 5 tags'],
        ['x'.repeat(21), 'at most 20 characters'],
    ])('%j is refused at its field', (tags, message) => {
        expect(() => parseInput(listingFormSchema, {...form, tags})).toThrow(
            expect.objectContaining({field: 'tags', message: expect.stringContaining(message)}),
        );
    });
});

describe('search', () => {
    const listings = [
        {title: 'Lighthouse Island', tags: ['low-poly']},
        {title: 'Café Straße', tags: []},
        {title: '100% wool', tags: ['card']},
        {title: 'Keeper’s cart', tags: []},
        {title: '東京の夜', tags: []},
    ];

    test.each([
        ['HOUSE', ['Lighthouse Island']],
        ['poly isl', ['Lighthouse Island']],
        ['"lighthouse island"', ['Lighthouse Island']],
        ['ligthhouse', ['Lighthouse Island']],
        ['lighthuse', ['Lighthouse Island']],
        ['islannd', ['Lighthouse Island']],
        ['ligth', ['Lighthouse Island']],
        ['cafe strasse', ['Café Straße']],
        ["keeper's", ['Keeper’s cart']],
        ['cart', ['Keeper’s cart']],
        ['%', ['100% wool']],
        ['夜', ['東京の夜']],
        ['_', []],
        ['lixhthxuse', []],
    ])('%j finds %j', (query, titles) => expect(searchListings(listings, query).map(({title}) => title)).toEqual(titles));
});

test('a link names its publication', () => {
    const links = [appLinkOf(ID), webLinkOf('https://example.com/', ID), `https://example.com/lark/p/${ID.toUpperCase()}/?from=chat`];
    expect(links.map(publicationIdIn)).toEqual([ID, ID, ID]);
    expect(['scenelark://p/../account', `https://example.com/?next=/p/${ID}`].map(publicationIdIn)).toEqual([undefined, undefined]);
});
