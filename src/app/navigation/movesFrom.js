const NAMED_BY_BACK_BUTTON = ['Library', 'Discovery', 'Editor', 'Settings', 'Author', 'History'];

/**
 * The moves that a route can make. Each does nothing unless the route is on top, so a second tap, or an answer that
 * comes after the user has left, never opens a screen twice or closes another. `leaving` is a header's back button.
 */
export function movesFrom({navigation, route}) {
    const fromTop =
        (move) =>
        (...args) => {
            if (navigation.isFocused()) {
                move(...args);
            }
        };
    const {routes} = navigation.getState();
    const below = routes[routes.findIndex(({key}) => key === route.key) - 1];
    const back = fromTop(() => navigation.goBack());
    return {
        open: fromTop((name, params) => navigation.push(name, params)),
        /** Goes back to that screen if it lies beneath, or else opens it. */
        show: fromTop((name, params) => navigation.navigate(name, params, {pop: true})),
        back,
        leaving: {backLabel: NAMED_BY_BACK_BUTTON.find((name) => name === below?.name), onBack: back},
    };
}
