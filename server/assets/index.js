import {countOf} from '../../src/core/numbers.js';
import {createCopies} from './createCopies.js';
import {createDisplays} from './createDisplays.js';
import {createIntake} from './createIntake.js';
import {createSending} from './createSending.js';
import {createUsage} from './createUsage.js';
import {ownerFolder} from './fileKeys.js';
import {defineAsset} from './models.js';
import {cleanPicture, takePicture} from './receiving.js';
import {addAssetRoutes} from './routes.js';

export function setUpAssets(context) {
    const Asset = defineAsset(context.sequelize);
    const usage = createUsage(context);
    const displays = createDisplays(context, {Asset, usage});
    const sending = createSending(context, {Asset});
    addAssetRoutes(context, {sending, takeIn: createIntake(context, {Asset, usage, displays})});

    context.jobs.define('assets-sweep', () => Promise.all([usage.sweep(), displays.resume()]), {cron: '23 * * * *'});
    context.events.on('account.purge', ({userId}) => context.media.remove(ownerFolder(userId)));
    context.command({
        name: 'sweep-assets',
        summary: 'Delete the files that nothing has used for a day, without waiting for the hourly job',
        run: async () => `Deleted ${countOf(await usage.sweep(), 'asset')}.`,
    });

    return {
        assets: {
            check: usage.check,
            usedBytes: usage.usedBytes,
            dropUnused: usage.dropUnused,
            keepWhileIn: usage.keepWhileIn,
            describe: sending.describe,
            sendDisplay: sending.sendDisplay,
            ...createCopies(context, {Asset, usage}),
            takePicture,
            cleanPicture,
        },
    };
}
