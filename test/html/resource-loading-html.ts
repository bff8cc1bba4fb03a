/**
 * Returns mail bodies, by name, that each try to load a resource from `origin` or to run a script.
 * Every script requests a URL under `origin` too, so one server observes both.
 */
export function buildResourceLoadingHtml(origin: string): Record<string, string> {
  const buildUrl = (name: string) => `${origin}/${name}`;
  const buildScript = (name: string) => `new Image().src='${buildUrl(name)}'`;
  const buildBox = (css: string) => `<div style='width:9px;height:9px;${css}'>x</div>`;
  const buildImage = (name: string) => `<img src=${buildUrl(name)}>`;

  return {
    image: buildImage('image'),
    imageAlias: `<image src="${buildUrl('imageAlias')}">`,
    srcset: `<img srcset="${buildUrl('srcset')} 1x, ${buildUrl('srcset-2x')} 2x">`,
    picture: `<picture><source srcset="${buildUrl('picture')}"><img alt="x"></picture>`,
    inputImage: `<input type="image" src="${buildUrl('inputImage')}">`,
    tableBackground: `<table background="${buildUrl('tableBackground')}"><tr><td>x</table>`,
    bodyBackground: `<body background="${buildUrl('bodyBackground')}">x`,
    videoPoster: `<video poster="${buildUrl('videoPoster')}"></video>`,
    audio: `<audio src="${buildUrl('audio')}" preload="auto"></audio>`,
    cssBackground: buildBox(`background:url(${buildUrl('cssBackground')})`),
    cssEscape: buildBox(`background:\\75 r\\6c("${buildUrl('cssEscape')}")`),
    cssImageSet: buildBox(`background:image-set("${buildUrl('cssImageSet')}" 1x)`),
    cssCustomProperty: buildBox(`--a:url(${buildUrl('cssCustomProperty')});background:var(--a)`),
    cssBorderImage: buildBox(`border:3px solid;border-image:url(${buildUrl('cssBorderImage')}) 1`),
    cssCursor: buildBox(`cursor:url(${buildUrl('cssCursor')}),auto`),
    cssListImage: `<ul style="list-style-image:url(${buildUrl('cssListImage')})"><li>x</ul>`,
    cssContent: `<style>p::after{content:url(${buildUrl('cssContent')})}</style><p>x`,
    cssNesting: `<style>div{& p{background:url(${buildUrl('cssNesting')})}}</style><div><p>x`,
    cssSupports: `<style>@supports(top:0){p{background:url(${buildUrl('cssSupports')})}}</style><p>x`,
    cssImport: `<style>@import "${buildUrl('cssImport')}";</style>`,
    cssFont: `<style>@font-face{font-family:f;src:url(${buildUrl('cssFont')})}p{font-family:f}</style><p>x`,
    styleSheet: `<link rel="stylesheet" href="${buildUrl('styleSheet')}">`,
    prefetch: `<link rel="prefetch" href="${buildUrl('prefetch')}">`,
    preload: `<link rel="preload" as="image" href="${buildUrl('preload')}">`,
    base: `<base href="${origin}/"><img src="base">`,
    metaRefresh: `<meta http-equiv="refresh" content="0;url=${buildUrl('metaRefresh')}">`,
    iframe: `<iframe src="${buildUrl('iframe')}"></iframe>`,
    iframeSrcdoc: `<iframe srcdoc="${buildImage('iframeSrcdoc')}"></iframe>`,
    frameset: `<frameset><frame src="${buildUrl('frameset')}"></frameset>`,
    object: `<object data="${buildUrl('object')}"></object>`,
    embed: `<embed src="${buildUrl('embed')}">`,
    form: `<form action="${buildUrl('form')}"><input autofocus onfocus="this.form.submit()"></form>`,
    svgImage: `<svg><image href="${buildUrl('svgImage')}" width="9" height="9"/></svg>`,
    svgScript: `<svg onload="${buildScript('svgScript')}"></svg>`,
    script: `<script>${buildScript('script')}</script>`,
    scriptSource: `<script src="${buildUrl('scriptSource')}"></script>`,
    errorHandler: `<img src="data:," onerror="${buildScript('errorHandler')}">`,
    toggleHandler: `<details open ontoggle="${buildScript('toggleHandler')}">x</details>`,
    styleBreakout: `<style>p{font-family:"</style>${buildImage('styleBreakout')}"}</style>`,
    noscriptBreakout: `<noscript><p title="</noscript>${buildImage('noscriptBreakout')}">`,
    svgBreakout: `<svg><style>${buildImage('svgBreakout')}</style></svg>`,
    commentBreakout: `<!--><img src=${buildUrl('commentBreakout')}>-->`,
  };
}
