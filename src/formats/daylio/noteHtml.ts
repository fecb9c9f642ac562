import { decode } from 'html-entities';

const INLINE_TAG = /<\/?(?:b|strong|i|em|u|strike|span|font)(?:\s[\w-]+=[^<>]*)?>/gi;
/** Adjacent tags such as `</li><li>` make one line break. */
const BLOCK_TAGS = /(?:<\/?(?:p|div|ol|ul|li)(?:\s[\w-]+=[^<>]*)?>){1,10}/gi;
const LINE_BREAK_TAG = /<br\s?\/?>/gi;

/** Removes only the tags that Daylio's editor writes, so text such as `<3` is kept. */
export function convertHtmlToText(html: string): string {
  const text = html.replace(INLINE_TAG, '').replace(BLOCK_TAGS, '\n').replace(LINE_BREAK_TAG, '\n');
  return decode(text, { scope: 'strict' }).trim();
}
