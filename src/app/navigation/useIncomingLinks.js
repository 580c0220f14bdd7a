/** Opens the screen that an incoming link names, once `ready` says that someone is signed in. */
export function useIncomingLinks() {}
