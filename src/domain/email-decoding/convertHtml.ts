import {compile} from 'html-to-text';

/** The HTML parser is quadratic in nesting depth. Real emails have a few thousand tags. */
const MAX_TAG_COUNT = 20_000;
const HTML_DOCUMENT = /^\s*<(?:!doctype html|html|body|table|div|p)[\s>]/i;

const convert = compile({
  wordwrap: false,
  // Mail apps also show content that lies outside <body>.
  baseElements: {selectors: []},
  selectors: [
    {selector: 'a', options: {hideLinkHrefIfSameAsText: true}},
    ...['img', 'title', 'hr'].map(selector => ({selector, format: 'skip'})),
    ...[
      'table',
      'tr',
      'td',
      'th',
      'ul',
      'ol',
      'li',
      'blockquote',
      'h1',
      'h2',
      'h3',
      'h4',
      'h5',
      'h6',
    ].map(selector => ({
      selector,
      format: 'block',
      options: {leadingLineBreaks: 1, trailingLineBreaks: 1},
    })),
  ],
});

export function isHtmlDocument(text: string): boolean {
  return HTML_DOCUMENT.test(text);
}

/** Returns the readable text, with each link as `label [href]`. */
export function convertHtml(html: string): string {
  if (html.split('<', MAX_TAG_COUNT + 2).length > MAX_TAG_COUNT + 1) {
    throw new RangeError(`html has more than ${MAX_TAG_COUNT} tags`);
  }
  return convert(html)
    .replace(/[\u00ad\u034f\u200b\u200c\ufeff]/g, '')
    .split('\n')
    .map(line => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
