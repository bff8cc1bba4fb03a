/**
 * Returns mail bodies, by name, that each try to load a resource from `origin` or to run a script.
 * Every script requests a URL under `origin` too, so one server observes both.
 */
export function buildResourceLoadingHtml(origin: string): Record<string, string> {
  const url = (name: string) => `${origin}/${name}`;
  const script = (name: string) => `new Image().src='${url(name)}'`;
  const styleBox = (css: string) => `<div style='width:9px;height:9px;${css}'>x</div>`;
  const image = (name: string) => `<img src=${url(name)}>`;

  return {
    image: image('image'),
    imageAlias: `<image src="${url('imageAlias')}">`,
    srcset: `<img srcset="${url('srcset')} 1x, ${url('srcset-2x')} 2x">`,
    picture: `<picture><source srcset="${url('picture')}"><img alt="x"></picture>`,
    inputImage: `<input type="image" src="${url('inputImage')}">`,
    tableBackground: `<table background="${url('tableBackground')}"><tr><td>x</table>`,
    bodyBackground: `<body background="${url('bodyBackground')}">x`,
    videoPoster: `<video poster="${url('videoPoster')}"></video>`,
    audio: `<audio src="${url('audio')}" preload="auto"></audio>`,
    cssBackground: styleBox(`background:url(${url('cssBackground')})`),
    cssEscape: styleBox(`background:\\75 r\\6c("${url('cssEscape')}")`),
    cssImageSet: styleBox(`background:image-set("${url('cssImageSet')}" 1x)`),
    cssCustomProperty: styleBox(`--a:url(${url('cssCustomProperty')});background:var(--a)`),
    cssBorderImage: styleBox(`border:3px solid;border-image:url(${url('cssBorderImage')}) 1`),
    cssCursor: styleBox(`cursor:url(${url('cssCursor')}),auto`),
    cssListImage: `<ul style="list-style-image:url(${url('cssListImage')})"><li>x</ul>`,
    cssContent: `<style>p::after{content:url(${url('cssContent')})}</style><p>x`,
    cssNesting: `<style>div{& p{background:url(${url('cssNesting')})}}</style><div><p>x`,
    cssSupports: `<style>@supports(top:0){p{background:url(${url('cssSupports')})}}</style><p>x`,
    cssImport: `<style>@import "${url('cssImport')}";</style>`,
    cssFont: `<style>@font-face{font-family:f;src:url(${url('cssFont')})}p{font-family:f}</style><p>x`,
    styleSheet: `<link rel="stylesheet" href="${url('styleSheet')}">`,
    prefetch: `<link rel="prefetch" href="${url('prefetch')}">`,
    preload: `<link rel="preload" as="image" href="${url('preload')}">`,
    base: `<base href="${origin}/"><img src="base">`,
    metaRefresh: `<meta http-equiv="refresh" content="0;url=${url('metaRefresh')}">`,
    iframe: `<iframe src="${url('iframe')}"></iframe>`,
    iframeSrcdoc: `<iframe srcdoc="${image('iframeSrcdoc')}"></iframe>`,
    frameset: `<frameset><frame src="${url('frameset')}"></frameset>`,
    object: `<object data="${url('object')}"></object>`,
    embed: `<embed src="${url('embed')}">`,
    form: `<form action="${url('form')}"><input autofocus onfocus="this.form.submit()"></form>`,
    svgImage: `<svg><image href="${url('svgImage')}" width="9" height="9"/></svg>`,
    svgScript: `<svg onload="${script('svgScript')}"></svg>`,
    script: `<script>${script('script')}</script>`,
    scriptSource: `<script src="${url('scriptSource')}"></script>`,
    errorHandler: `<img src="data:," onerror="${script('errorHandler')}">`,
    toggleHandler: `<details open ontoggle="${script('toggleHandler')}">x</details>`,
    styleBreakout: `<style>p{font-family:"</style>${image('styleBreakout')}"}</style>`,
    noscriptBreakout: `<noscript><p title="</noscript>${image('noscriptBreakout')}">`,
    svgBreakout: `<svg><style>${image('svgBreakout')}</style></svg>`,
    commentBreakout: `<!--><img src=${url('commentBreakout')}>-->`,
  };
}
