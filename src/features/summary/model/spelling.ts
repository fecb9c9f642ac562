// The PDF's font lacks most scripts. A name or unit in one of them is printed in another spelling.

import type { Measure } from '../../../domain/schemas/measure';
import { isPrintable } from '../../../formats/pdf/printableText';
import type { GoalSummary } from './goals';
import type { SubstanceSummary } from './substances';
import type { Summary } from './summary';

/** The name of a substance or unit. */
interface UnprintableTerm {
  text: string;
  /** Printed unless the user gives a spelling. */
  placeholder: string;
}

export interface UnprintableText {
  terms: UnprintableTerm[];
  /** The generic names that are printed without the user's own name. */
  genericNames: string[];
  noteCount: number;
}

/** Maps the text of a term to what the user typed for it. */
export type Spellings = ReadonlyMap<string, string>;

type Respell = (text: string) => string;

function listMeasureTerms({ substances, goals }: Summary): string[] {
  const measures = [
    ...substances
      .flatMap(({ total, dosage, doseTotal }) => [
        total,
        dosage,
        doseTotal.equivalentCount,
        ...doseTotal.amounts,
      ])
      .flatMap((amount) => amount?.measure ?? []),
    ...goals.flatMap(({ goal }) => (goal.kind === 'limit' ? goal.measure : [])),
  ];
  return [
    ...measures.flatMap((measure) => (measure.kind === 'countedUnit' ? measure.name : [])),
    ...measures.flatMap((measure) =>
      measure.kind === 'baseUnit' ? (measure.doseBasis ?? []) : [],
    ),
  ];
}

function listTerms(kind: string, texts: readonly string[]): UnprintableTerm[] {
  return [...new Set(texts)]
    .filter((text) => !isPrintable(text))
    .map((text, index) => ({ text, placeholder: `[${kind} ${index + 1}]` }));
}

/** Returns null if the font can print all of `summary`. */
export function findUnprintableText(summary: Summary): UnprintableText | null {
  const names = [...summary.names.values()];
  const substanceTerms = names.map(({ name }) => name);
  const unitTerms = listMeasureTerms(summary).filter((text) => !substanceTerms.includes(text));
  const terms = [...listTerms('substance', substanceTerms), ...listTerms('unit', unitTerms)];
  const genericNames = names
    .filter(({ ownName }) => ownName !== null && !isPrintable(ownName))
    .map(({ name }) => name);
  const noteCount = summary.notes.filter((note) => !note.isPrintable).length;
  return terms.length + genericNames.length + noteCount === 0
    ? null
    : { terms, genericNames, noteCount };
}

function respellMeasure(measure: Measure, respell: Respell): Measure {
  if (measure.kind === 'countedUnit') {
    return { ...measure, name: respell(measure.name) };
  }
  return measure.kind === 'baseUnit'
    ? { ...measure, doseBasis: measure.doseBasis && respell(measure.doseBasis) }
    : measure;
}

function respellSubstance(substance: SubstanceSummary, respell: Respell): SubstanceSummary {
  const { total, average, dosage, doseTotal } = substance;
  const respellAmount = <Amount extends { measure: Measure }>(amount: Amount): Amount => ({
    ...amount,
    measure: respellMeasure(amount.measure, respell),
  });
  return {
    ...substance,
    total: respellAmount(total),
    average: average && respellAmount(average),
    dosage: dosage && respellAmount(dosage),
    doseTotal: {
      ...doseTotal,
      amounts: doseTotal.amounts.map(respellAmount),
      equivalentCount: doseTotal.equivalentCount && respellAmount(doseTotal.equivalentCount),
    },
  };
}

function respellGoal({ goal, result }: GoalSummary, respell: Respell): GoalSummary {
  return goal.kind === 'limit' && goal.measure.kind !== 'useDays'
    ? { goal: { ...goal, measure: respellMeasure(goal.measure, respell) }, result }
    : { goal, result };
}

/** Returns `summary` with only printable names and units. */
export function respellSummary(summary: Summary, spellings: Spellings): Summary {
  const terms = findUnprintableText(summary)?.terms ?? [];
  const respell: Respell = (text) =>
    spellings.get(text) ?? terms.find((term) => term.text === text)?.placeholder ?? text;
  const names = [...summary.names].map(
    ([key, { name, ownName }]) =>
      [
        key,
        { name: respell(name), ownName: ownName !== null && isPrintable(ownName) ? ownName : null },
      ] as const,
  );
  return {
    ...summary,
    names: new Map(names),
    substances: summary.substances.map((substance) => respellSubstance(substance, respell)),
    goals: summary.goals.map((goal) => respellGoal(goal, respell)),
  };
}
