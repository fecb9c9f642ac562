import { parseDecimal } from '../../domain/dose/parseDose';
import type { DatedIngestion } from '../../domain/journal/datedRecords';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { Experience } from '../../domain/schemas/experience';
import { getGenericName } from '../../domain/substances/referenceEntry';
import { isReferenceSubstance, type Substance } from '../../domain/substances/substance';
import { getOffsetZone } from '../../domain/time/localTime';
import { formatBaseUnit } from '../../locale/unitLabels';
import { serializeCsv, type CsvColumn, type CsvOptions } from './serializeCsv';

/** Followed by the journal date, it is the `Experience ID` of a dose in a daily log. */
export const DAILY_LOG_ID_PREFIX = 'daily-log-';

interface IngestionRow extends DatedIngestion {
  experience: Experience;
  /** Undefined if it is no longer in the reference. */
  substance: Substance | undefined;
  /** Only this row holds the experience's notes, which can be long. */
  isFirstOfExperience: boolean;
}

/** `Date` stays the calendar date, so that it gives the right instant together with `Time`. */
const JOURNAL_DATE_COLUMN: CsvColumn<IngestionRow> = {
  header: 'Journal date',
  getCell: ({ date }) => date,
};

/** Keeps every digit and writes no exponent. 1.125 becomes `1,1250`, since `1,125` can be 1125. */
function formatExactNumber(value: number, usesDecimalComma: boolean): string {
  const text = String(value).replace(
    /^(\d)\.?(\d*)e-(\d+)$/,
    (_match, firstDigit, otherDigits, exponent) =>
      `0.${'0'.repeat(Number(exponent) - 1)}${firstDigit}${otherDigits}`,
  );
  if (!usesDecimalComma) {
    return text;
  }
  const commaText = text.replace('.', ',');
  const isAmbiguous = 'error' in parseDecimal(commaText, '.');
  return isAmbiguous ? `${commaText}0` : commaText;
}

/** An entry is written under its name in the reference, which a clinician and any import know. */
function getExportedName({ substance, record }: IngestionRow): string {
  return isReferenceSubstance(substance)
    ? getGenericName(substance)
    : (substance?.name ?? record.substanceName);
}

function getOwnName(row: IngestionRow): string {
  const name = row.substance?.name ?? '';
  return name === getExportedName(row) ? '' : name;
}

function createColumns(hasOwnNames: boolean, usesDecimalComma: boolean): CsvColumn<IngestionRow>[] {
  const formatNumber = (value: number | null | undefined): string =>
    typeof value === 'number' ? formatExactNumber(value, usesDecimalComma) : '';
  return [
    { header: 'Date', getCell: ({ record }) => record.time.slice(0, 10) },
    { header: 'Time', getCell: ({ record }) => record.time.slice(11, 16) },
    { header: 'Substance', getCell: getExportedName },
    ...(hasOwnNames ? [{ header: 'Own name', getCell: getOwnName }] : []),
    { header: 'Dose', getCell: ({ record }) => formatNumber(record.dose) },
    { header: 'Unit', getCell: ({ record }) => formatBaseUnit(record) },
    { header: 'Route', getCell: ({ record }) => record.route },
    { header: 'Estimate', getCell: ({ record }) => (record.isEstimate ? 'yes' : 'no') },
    { header: 'Custom unit', getCell: ({ record }) => record.customUnit?.name ?? '' },
    {
      header: 'Custom unit count',
      getCell: ({ record }) => formatNumber(record.customUnit?.count),
    },
    {
      header: 'Custom unit amount',
      getCell: ({ record }) => formatNumber(record.customUnit?.amountPerUnit),
    },
    { header: 'Note', getCell: ({ record }) => record.note, isPrivate: true },
    { header: 'Title', getCell: ({ experience }) => experience.title, isPrivate: true },
    {
      header: 'Experience notes',
      getCell: (row) => (row.isFirstOfExperience ? row.experience.notes : ''),
      isPrivate: true,
    },
    { header: 'Time zone', getCell: ({ record }) => `UTC${getOffsetZone(record.time)}` },
    {
      header: 'Experience ID',
      getCell: ({ isInDailyLog, date, experienceId }) =>
        isInDailyLog ? DAILY_LOG_ID_PREFIX + date : experienceId,
    },
  ];
}

/** Writes a row for each of `ingestions`, which belong to `journal`, oldest first. */
export function serializeIngestionCsv(
  ingestions: readonly DatedIngestion[],
  { experiences, catalog, settings }: JournalSnapshot,
  options: CsvOptions,
): Promise<string> {
  const selectedIngestions = new Set(ingestions);
  const rows = experiences
    .flatMap(({ record: experience, ingestions: experienceIngestions }) =>
      experienceIngestions
        .filter((ingestion) => selectedIngestions.has(ingestion))
        .map((ingestion, index) => ({
          ...ingestion,
          experience,
          substance: catalog.get(ingestion.substanceKey),
          isFirstOfExperience: index === 0,
        })),
    )
    .sort((first, second) => first.timeMs - second.timeMs);
  const columns = [
    ...(settings.dayStartHour === 0 ? [] : [JOURNAL_DATE_COLUMN]),
    ...createColumns(rows.some(getOwnName), options.usesDecimalComma),
  ];
  return serializeCsv(rows, columns, options);
}
