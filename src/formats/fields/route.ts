import { ROUTES, type Route } from '../../domain/schemas/route';
import type { ParseResult } from '../../lib/parseResult';
import { quoteValue } from './requireField';

const ROUTES_BY_SPELLING = new Map<string, Route>([
  ...ROUTES.map((route) => [route, route] as const),
  ['swallowed', 'oral'],
  ['orally', 'oral'],
  ['by mouth', 'oral'],
  ['po', 'oral'],
  ['sl', 'sublingual'],
  ['snorted', 'insufflated'],
  ['insufflation', 'insufflated'],
  ['sniffed', 'insufflated'],
  ['nasal', 'insufflated'],
  ['intranasal', 'insufflated'],
  ['im', 'intramuscular'],
  ['iv', 'intravenous'],
  ['sc', 'subcutaneous'],
]);

export function findRoute(text: string): Route | undefined {
  return ROUTES_BY_SPELLING.get(text.trim().toLowerCase());
}

export function parseRoute(text: string): ParseResult<Route> {
  const route = findRoute(text);
  return route === undefined
    ? { error: `${quoteValue(text)} isn’t a known route. Use one of: ${ROUTES.join(', ')}.` }
    : { value: route };
}
