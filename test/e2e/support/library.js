/** Works a phone's Library as a user does. Scenes go by their titles. */
export function libraryOf({page}) {
    const button = (name, within = page) => within.getByRole('button', {name, exact: true});
    return {
        card: (title) => page.getByRole('listitem').filter({has: button(title)}),
        titles: () => page.getByRole('button', {name: /^More for /}).evaluateAll((all) => all.map((more) => more.ariaLabel.replace('More for ', ''))),
        /** Picks from a card's menu, then answers the questions that follow. */
        async choose(title, ...answers) {
            await button(`More for ${title}`).tap();
            for (const answer of answers) {
                await button(answer, page.getByRole('dialog')).tap();
            }
        },
        /** Leaves the app and comes back to it. */
        revisit: () =>
            page.evaluate(() => {
                for (const value of ['hidden', 'visible']) {
                    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
                    document.dispatchEvent(new Event('visibilitychange'));
                }
            }),
    };
}
