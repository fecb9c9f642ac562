import { decode } from 'html-entities';

const LINE_BREAK_TAG = /<br\s?\/?>|<\/(?:p|div|li)>/gi;
const FORMATTING_TAG =
  /<\/?(?:b|strong|i|em|u|strike|span|font|p|div|ol|ul|li)(?:\s[\w-]+=[^<>]*)?>/gi;

/** Removes only the tags that Daylio's editor writes, so text such as `<3` is kept. */
export function convertHtmlToText(html: string): string {
  const text = html.replace(LINE_BREAK_TAG, '\n').replace(FORMATTING_TAG, '');
  return decode(text, { scope: 'strict' }).trim();
}
