import { findNounForms } from '../../domain/dose/unitNouns';
import { COLUMN_FIELDS, type ColumnField } from '../../domain/import/questions';
import type { MoodScale } from '../../domain/schemas/moodEntry';
import { STRENGTH_SUFFIX } from '../../domain/substances/referenceEntry';
import { foldTitle } from '../csv/csvTable';
import { findBaseUnit, findUnit } from '../fields/unit';

/** Stands for `Dose (mg)`, `Amount in g` and the like. */
const DOSE_WITH_UNIT = 'dose with unit';
const DOSE_TITLES = ['dose', DOSE_WITH_UNIT, 'dosage', 'amount', 'quantity', 'qty'];
const DOSE_TITLE_START = new RegExp(`^(?:${DOSE_TITLES.join('|')})(?:in)?(.+)$`);
const NAME_THEN_UNIT = /^(.*?)\s*(?:[([](.+)[)\]]|(?:^|[\s_/,])(?:in\s)?(\p{L}+))$/u;

/** The titles under which the app's own export states its scales. */
export const LEVEL_TITLES: Record<MoodScale, string> = {
  mood: 'mood1to5',
  sleep: 'sleep1to5',
  craving: 'craving1to5',
};

/**
 * The titles of each field, as `foldTitle` returns them. An earlier one takes precedence: beside
 * `Dose (mg)`, a `Quantity` column counts pills.
 */
const TITLES_BY_FIELD: Partial<Record<ColumnField, readonly string[]>> = {
  date: ['date', 'datetime', 'dateandtime', 'datetaken', 'timestamp', 'takenat', 'when', 'day'],
  time: ['time', 'timetaken', 'timeofday', 'time24h'],
  dayPeriod: ['ampm'],
  timeZone: ['timezone', 'utcoffset'],
  substance: [
    'substance',
    'substancename',
    'drug',
    'drugname',
    'medication',
    'medicine',
    'compound',
  ],
  dose: DOSE_TITLES,
  unit: ['unit', 'units', 'doseunit', 'doseunits', 'dosageunit'],
  route: ['route', 'roa', 'routeofadministration', 'administrationroute', 'method'],
  estimate: ['estimate', 'estimated', 'isestimate', 'approximate', 'approx'],
  customUnit: ['customunit'],
  customUnitCount: ['customunitcount'],
  customUnitAmount: ['customunitamount'],
  mood: [LEVEL_TITLES.mood, 'mood', 'mood15', 'mood110', 'moodlevel', 'moodscore', 'moodrating'],
  // Only titles that state the scale: a plain `Sleep` can hold hours, and `Craving` a count.
  sleep: [LEVEL_TITLES.sleep, 'sleep15', 'sleepquality1to5', 'sleepquality15'],
  craving: [LEVEL_TITLES.craving, 'craving15', 'cravings1to5', 'cravings15'],
  tags: ['tags'],
  title: ['title', 'experiencetitle', 'session', 'occasion', 'event'],
  experienceNotes: ['experiencenotes'],
  experienceId: ['experienceid'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks'],
};

export interface TitleParts {
  name: string;
  /** Empty if the title has no unit. */
  unitText: string;
}

/** Splits `Caffeine (mg)`, `Amount in g`, `DoseMg`, `mg`, `Coffee (cups)` and `Cigarettes`. */
export function splitTitle(title: string): TitleParts {
  // A 1 under `Zoloft 50 mg` is not 1 mg.
  if (STRENGTH_SUFFIX.test(title)) {
    return { name: title, unitText: '' };
  }
  const [, name = '', bracketedText, lastWord = ''] = NAME_THEN_UNIT.exec(title) ?? [];
  const unitText = (bracketedText ?? lastWord).replace(/^in /, '');
  if (findBaseUnit(unitText) !== undefined) {
    return { name: name || title, unitText };
  }
  if (findNounForms(unitText)?.plural === unitText) {
    return {
      name: bracketedText === undefined ? title : name || title,
      unitText: unitText.toLowerCase(),
    };
  }
  const joinedUnit = findUnit(DOSE_TITLE_START.exec(foldTitle(title))?.[1] ?? '');
  return { name: title, unitText: joinedUnit ?? '' };
}

function getTitleKey(title: string): string {
  const foldedTitle = foldTitle(title);
  const isDoseWithUnit =
    DOSE_TITLE_START.test(foldedTitle) &&
    !TITLES_BY_FIELD.unit?.includes(foldedTitle) &&
    findBaseUnit(splitTitle(title).unitText) !== undefined;
  return isDoseWithUnit ? DOSE_WITH_UNIT : foldedTitle;
}

/** Of two titles for one field, the one with the lower `rank` gets it. */
export function findTitleField(title: string): { field: ColumnField; rank: number } | undefined {
  const key = getTitleKey(title);
  return COLUMN_FIELDS.map((field) => ({
    field,
    rank: TITLES_BY_FIELD[field]?.indexOf(key) ?? -1,
  })).find(({ rank }) => rank >= 0);
}
