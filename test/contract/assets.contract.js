import {displayOf} from '../support/displayCopies.js';
import {makeJpeg, makePng} from '../support/fixtures.js';
import {makeVideo} from '../support/videoFixture.js';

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

        test("a video's display copy comes in ranges, with its size and its poster", async () => {
            const [ann, bob, poster] = await Promise.all([server.signUp(), server.signUp(), makeJpeg()]);
            const {id} = await ann.must.upload(await makeVideo({rotation: 90}));
            expect((await displayOf(ann, id, {part: 'info'})).body).toMatchObject({type: 'mp4', width: 64, height: 96, hasPoster: false});
            for (const path of [`/assets/${id}`, `/assets/${id}/display`]) {
                const {status, body} = await ann.get(path, {headers: {range: 'bytes=4-7'}});
                expect([status, String(body)]).toEqual([206, 'ftyp']);
            }

            expect((await bob.put(`/assets/${id}/poster`, poster)).status).toBe(404);
            expect((await displayOf(ann, id, {part: 'poster'})).status).toBe(404);
            await ann.must.put(`/assets/${id}/poster`, poster);
            expect((await displayOf(ann, id, {part: 'poster'})).status).toBe(200);
            expect((await displayOf(bob, id)).status).toBe(404);
        });
    });
