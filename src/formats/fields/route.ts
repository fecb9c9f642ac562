import { ROUTES, type Route } from '../../domain/schemas/route';
import type { ParseResult } from '../../lib/parseResult';
import { quoteValue } from './requireField';

const ROUTE_SPELLINGS: Record<Route, readonly string[]> = {
  oral: [
    'orally',
    'by mouth',
    'po',
    'p.o.',
    'swallowed',
    'eaten',
    'edible',
    'edibles',
    'drink',
    'drank',
    'drunk',
  ],
  sublingual: ['sublingually', 'sl', 'under the tongue', 'under tongue'],
  buccal: ['buccally'],
  insufflated: [
    'insufflation',
    'snorted',
    'snort',
    'snorting',
    'sniffed',
    'nasal',
    'nasally',
    'intranasal',
  ],
  smoked: ['smoke', 'smoking'],
  inhaled: [
    'inhalation',
    'inhale',
    'vaped',
    'vape',
    'vaping',
    'vaporized',
    'vaporised',
    'vaporizer',
  ],
  rectal: ['rectally'],
  intramuscular: ['im', 'i.m.'],
  intravenous: ['iv', 'i.v.'],
  subcutaneous: ['sc', 's.c.', 'subq'],
  transdermal: ['patch'],
  other: [],
};

const ROUTES_BY_SPELLING = new Map(
  ROUTES.flatMap((route) =>
    [route, ...ROUTE_SPELLINGS[route]].map((spelling) => [spelling, route] as const),
  ),
);

export function findRoute(text: string): Route | undefined {
  return ROUTES_BY_SPELLING.get(text.trim().toLowerCase());
}

export function parseRoute(text: string): ParseResult<Route> {
  const route = findRoute(text);
  return route === undefined
    ? { error: `${quoteValue(text)} isn’t a known route. Use one of: ${ROUTES.join(', ')}.` }
    : { value: route };
}
