const sum = (list) => list.reduce((total, {bytes}) => total + bytes, 0);

/**
 * Chooses what leaves the device, least recently used first, until its use is within `limit`.
 * An asset goes with the last item that uses it; one that no item uses has its own place in the order.
 * @param {{bytes: number, assetIds: string[], usedAt: number, kept: boolean}[]} items scenes, own and collected
 * @param {{id: string, bytes: number, usedAt: number, kept: boolean}[]} assets
 * @returns {{items: object[], assetIds: string[], used: number}} `used` is what then remains
 */
export function planEviction(items, assets, limit) {
    const users = new Map();
    items.forEach(({assetIds}) => assetIds.forEach((id) => users.set(id, (users.get(id) ?? 0) + 1)));
    const removable = new Map(assets.filter(({kept}) => !kept).map((asset) => [asset.id, asset]));
    const loose = assets.filter(({id}) => !users.has(id)).map(({id, usedAt}) => ({loose: true, bytes: 0, assetIds: [id], usedAt}));

    const plan = {items: [], assetIds: [], used: sum(items) + sum(assets)};
    for (const item of [...items.filter(({kept}) => !kept), ...loose].sort((a, b) => a.usedAt - b.usedAt)) {
        if (plan.used <= limit) {
            break;
        }
        item.assetIds.forEach((id) => users.set(id, (users.get(id) ?? 1) - 1));
        const freed = item.assetIds.filter((id) => users.get(id) === 0 && removable.has(id));
        plan.used -= item.bytes + sum(freed.map((id) => removable.get(id)));
        plan.assetIds.push(...freed);
        if (!item.loose) {
            plan.items.push(item);
        }
    }
    return plan;
}
