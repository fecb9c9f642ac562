import { type DoseTotal, type TotalAmount } from '../../../domain/dose/doseTotal';
import type { Substance } from '../../../domain/substances/substance';
import { formatDoseTotal } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';

/** A part of a total that can be drawn on one axis: one unit, or the unknown doses. */
interface Measure {
  key: string;
  getValue: (total: DoseTotal) => number;
  describeValue: (total: DoseTotal) => string;
}

export function listMeasures(
  periodTotal: DoseTotal,
  substance: Substance | undefined,
  formatter: Formatter,
): Measure[] {
  const unitMeasures = periodTotal.amounts.map(({ unit }): Measure => {
    const getAmount = ({ amounts }: DoseTotal): TotalAmount =>
      amounts.find((amount) => amount.unit === unit) ?? { dose: 0, unit, isEstimate: false };
    return {
      key: unit,
      getValue: (total) => getAmount(total).dose,
      describeValue: (total) =>
        formatDoseTotal({ amounts: [getAmount(total)], unknownCount: 0 }, substance, formatter),
    };
  });
  const unknownMeasure: Measure = {
    key: 'unknown',
    getValue: ({ unknownCount }) => unknownCount,
    describeValue: (total) => formatDoseTotal({ ...total, amounts: [] }, substance, formatter),
  };
  return periodTotal.unknownCount === 0 ? unitMeasures : [...unitMeasures, unknownMeasure];
}
