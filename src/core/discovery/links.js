const LINK = /^(?:scenelark:\/|https?:\/\/[^?#]+)\/p\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#].*)?$/i;

/** The link that people share. It plays in a browser. */
export const webLinkOf = (publicUrl, publicationId) => `${publicUrl.replace(/\/+$/, '')}/p/${publicationId}`;

/** The link that opens the app. */
export const appLinkOf = (publicationId) => `scenelark://p/${publicationId}`;

/** The publication that either kind of link names, if it names one. */
export const publicationIdIn = (link) => LINK.exec(link.trim())?.[1].toLowerCase();

/** Where a cover is on the server. The address changes with each snapshot, so no cache shows an old one. */
export const coverPathOf = ({id, snapshotKey}) => `/publications/${id}/cover?v=${snapshotKey}`;
