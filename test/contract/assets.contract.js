import {makePng} from '../support/fixtures.js';

export const describeContract = (server) =>
    describe('assets', () => {
        test('a file is stored once for its owner, who alone can download it', async () => {
            const [ann, bob, png] = await Promise.all([server.signUp(), server.signUp(), makePng()]);
            const asset = await ann.must.upload(png);
            expect(asset).toMatchObject({ownerId: ann.id, type: 'png', bytes: png.length});
            expect(await ann.must.upload(png)).toEqual(asset);
            expect((await ann.must.get(`/assets/${asset.id}`)).equals(png)).toBe(true);
            expect((await bob.get(`/assets/${asset.id}`)).status).toBe(404);

            const {status, body} = await ann.upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), {name: 'really.png'});
            expect([status, body.error.message]).toEqual([415, 'Unsupported or too large']);
        });
    });
