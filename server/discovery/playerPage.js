import escape from 'escape-html';
import {appLinkOf, coverPathOf} from '../../src/core/discovery/links.js';

const page = ({base, files}, {title, head = '', bar = '', main, data}) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · Scenelark</title>
<link rel="icon" href="${escape(base + files.logo)}">
<link rel="stylesheet" href="${escape(base + files.style)}">
${head}
</head>
<body${data ? ` data-publication="${escape(JSON.stringify(data))}"` : ''}>
<header><img src="${escape(base + files.logo)}" alt="Scenelark" width="32" height="32">${bar}</header>
<main>${main}</main>
</body>
</html>`;

function previewTags({title, description, author, url, visibility}, coverUrl) {
    const tag = (kind, name, content) => `<meta ${kind}="${name}" content="${escape(content)}">`;
    const summary = `A 3D scene by ${author.displayName}. ${description}`.trim();
    return [
        tag('name', 'description', summary),
        tag('name', 'author', author.displayName),
        tag('name', 'robots', visibility === 'public' ? 'index' : 'noindex'),
        tag('name', 'twitter:card', 'summary_large_image'),
        tag('property', 'og:type', 'website'),
        tag('property', 'og:site_name', 'Scenelark'),
        tag('property', 'og:title', title),
        tag('property', 'og:description', summary),
        tag('property', 'og:url', url),
        tag('property', 'og:image', coverUrl),
    ];
}

/**
 * The page that a shared link opens. It shows the listing at once, and web/player then plays the scene in it.
 * @param {{publicUrl: string, base: string, files: object}} site `base` is the path of `publicUrl`, and `files` the build's manifest
 * @param {{id: string, bytes: number}[]} downloads the assets to fetch before playing
 */
export function playerPage(site, publication, downloads) {
    const {base, files, publicUrl} = site;
    const {id, title, description, author} = publication;
    const by = `by <bdi>${escape(author.displayName)}</bdi>`;
    return page(site, {
        title,
        data: {path: `${base}/publications/${id}`, downloads},
        head: [
            ...previewTags(publication, publicUrl + coverPathOf(publication)),
            `<script type="module" src="${escape(base + files.script)}"></script>`,
            ...files.modules.map((file) => `<link rel="modulepreload" href="${escape(base + file)}">`),
        ].join('\n'),
        bar: `<div><strong dir="auto">${escape(title)}</strong><span>${by}</span></div><a class="button" href="${appLinkOf(id)}">Open in Scenelark</a>`,
        main: `<div id="scene" inert></div>
<section id="poster"><div class="listing">
<img class="cover" src="${escape(base + coverPathOf(publication))}" alt="">
<div>
<h1 dir="auto">${escape(title)}</h1>
<p class="muted">${by}</p>
<div class="action">
<progress aria-label="Loading the scene" value="0"></progress>
<p id="status" class="muted" role="status"><noscript>Turn on JavaScript to play this scene.</noscript></p>
<button class="button primary" hidden></button>
</div>
<p class="description" dir="auto">${escape(description)}</p>
</div>
</div></section>`,
    });
}

/** A page with nothing to play. */
export const messagePage = (site, title, message) =>
    page(site, {
        title,
        bar: '<div><strong>Scenelark</strong><span>Create, collect and play 3D scenes</span></div>',
        main: `<section id="poster"><div class="message">
<img src="${escape(site.base + site.files.logo)}" alt="" width="72" height="72">
<h1>${escape(title)}</h1>
<p class="muted">${escape(message)}</p>
</div></section>`,
    });
