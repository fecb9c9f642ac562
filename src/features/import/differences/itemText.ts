import { USAGE_TYPE_LABELS } from '../../../components/usageType/UsageTypeOptions';
import { SUBSTANCE_GROUP_LABELS } from '../../../domain/combinations/groups';
import { toDatedExperience } from '../../../domain/journal/datedRecords';
import type { Difference } from '../../../domain/merge/differences';
import { getPinName } from '../../../domain/pins/pins';
import { getText, isTextItem, type EntryItem, type Item } from '../../../domain/revisions/items';
import type { Experience } from '../../../domain/schemas/experience';
import { MOOD_SCALES } from '../../../domain/schemas/moodEntry';
import type { PinnedDose } from '../../../domain/schemas/pin';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { getJournalDate } from '../../../domain/time/journalDate';
import { truncateText } from '../../../lib/text/transformText';
import { formatDose } from '../../../locale/doseLabels';
import { formatDurationRange } from '../../../locale/durationRange';
import { DAILY_LOG_TITLE, getExperienceTitle } from '../../../locale/experienceTitle';
import { describeGoal } from '../../../locale/goalLabels';
import { INTENSITY_LABELS } from '../../../locale/intensityLabels';
import { describeLevel } from '../../../locale/moodLabels';
import { formatEntryTime } from '../../../locale/timeLabels';
import {
  describeSetting,
  formatDateWithYear,
  getKeyName,
  getSettingLabel,
  type TextContext,
} from './settingText';

const MAX_LINE_COUNT = 5;
const EXCERPT_LENGTH = 140;
/** The equal text that an excerpt shows before the first difference. */
const EXCERPT_LEAD_LENGTH = 40;

type TextPart = string | false | null | undefined;

interface Heading {
  title: string;
  subtitle: string;
}

function describeExperience(record: Experience, context: TextContext): Heading {
  const { catalog, formatter } = context;
  const experience = toDatedExperience(record, formatter.dayStartHour);
  return {
    title:
      record.kind === 'dailyLog'
        ? DAILY_LOG_TITLE
        : getExperienceTitle(experience, catalog, formatter),
    subtitle: formatDateWithYear(experience.startDate, context),
  };
}

export function describeSubject(
  { comparisons: [{ item }] }: Difference,
  context: TextContext,
): Heading {
  switch (item.kind) {
    case 'moodEntry':
      return { title: 'Mood entry', subtitle: formatDateWithYear(item.value.date, context) };
    case 'customSubstance':
      return { title: item.value.name, subtitle: 'Custom substance' };
    case 'preference':
      return { title: getKeyName(item.value.id, context), subtitle: 'Color, units and type' };
    case 'goal':
      return { title: getKeyName(item.value.substanceKey, context), subtitle: 'Goal' };
    case 'pin':
      return { title: getPinName(item.value, context.catalog), subtitle: 'Pin' };
    case 'setting':
      return { title: getSettingLabel(item.value.name), subtitle: 'Setting' };
    default:
      return describeExperience(item.experience, context);
  }
}

function getNote(item: Item | undefined): string {
  if (item?.kind === 'moodEntry') {
    return item.value.note;
  }
  return item !== undefined && isTextItem(item) ? getText(item) : '';
}

/** A long note is quoted from shortly before the first character in which `otherItem` differs. */
function quoteNote(item: Item, otherItem: Item | undefined): TextPart {
  const [characters, otherCharacters] = [[...getNote(item)], [...getNote(otherItem)]];
  const differenceIndex = characters.findIndex(
    (character, index) => character !== otherCharacters[index],
  );
  const equalLength = differenceIndex === -1 ? characters.length : differenceIndex;
  const start =
    characters.length > EXCERPT_LENGTH ? Math.max(equalLength - EXCERPT_LEAD_LENGTH, 0) : 0;
  const excerpt = truncateText(
    characters.slice(start).join('').replace(/\s+/g, ' '),
    EXCERPT_LENGTH,
  );
  return excerpt !== '' && `“${start > 0 ? '…' : ''}${excerpt}”`;
}

function describeDose(dose: PinnedDose, { catalog, formatter }: TextContext): string {
  return `${getSubstanceName(catalog, dose)} · ${formatDose(dose, formatter)} · ${dose.route}`;
}

/** Gives the date only where the heading has another, and the experience only after a move. */
function describePlacement(
  item: EntryItem,
  otherItem: Item | undefined,
  context: TextContext,
): TextPart[] {
  const { formatter } = context;
  const { title, subtitle } = describeExperience(item.experience, context);
  const dateText = formatDateWithYear(
    getJournalDate(item.value.time, formatter.dayStartHour),
    context,
  );
  const otherExperience = otherItem?.experience ?? item.experience;
  const hasOtherDate =
    dateText !== subtitle || subtitle !== describeExperience(otherExperience, context).subtitle;
  return [
    hasOtherDate && dateText,
    formatEntryTime(item.value.time, formatter),
    otherExperience.id !== item.experience.id && `in “${title}”`,
  ];
}

function describeUnit(
  { name, amountPerUnit: dose, ...baseUnit }: CustomUnit,
  { formatter }: TextContext,
): string {
  const amount = { ...baseUnit, dose, customUnit: null, isEstimate: false };
  return dose === null ? name : `${name} (${formatDose(amount, formatter)})`;
}

function listSubstanceParts(
  { value }: Item<'customSubstance' | 'preference'>,
  { formatter }: TextContext,
): TextPart[] {
  const { group, totalDuration } = value;
  return [
    group && SUBSTANCE_GROUP_LABELS[group],
    totalDuration && formatDurationRange(totalDuration, formatter),
  ];
}

function listTextParts(item: Item, otherItem: Item | undefined, context: TextContext): TextPart[] {
  const { kind, value } = item;
  switch (kind) {
    case 'ingestion':
      return [describeDose(value, context), ...describePlacement(item, otherItem, context)];
    case 'timedNote':
      return [
        'Note',
        ...describePlacement(item, otherItem, context),
        value.intensity !== null && INTENSITY_LABELS[value.intensity],
      ];
    case 'title':
      return ['Title', `“${value}”`];
    case 'notes':
      return ['Notes'];
    case 'rating':
      return [`Rated ${value} of 5`];
    case 'favorite':
      return ['Favorite'];
    case 'moodEntry':
      return [
        ...MOOD_SCALES.map((scale) => value[scale] && describeLevel(scale, value[scale])),
        value.tags.join(', '),
      ];
    case 'customSubstance':
      return [value.name, value.defaultUnit, ...listSubstanceParts(item, context)];
    case 'preference':
      return [
        value.name,
        `Color ${value.color}`,
        value.usageType && USAGE_TYPE_LABELS[value.usageType],
        ...listSubstanceParts(item, context),
        ...value.customUnits.map((unit) => describeUnit(unit, context)),
      ];
    case 'goal':
      return [
        describeGoal(value, context.formatter),
        `from ${formatDateWithYear(value.startDate, context)}`,
        value.endDate && `ended ${formatDateWithYear(value.endDate, context)}`,
      ];
    case 'pin':
      return [
        value.name,
        value.doses.map((dose) => describeDose(dose, context)).join(' + '),
        otherItem?.kind === 'pin' &&
          otherItem.value.position !== value.position &&
          `place ${value.position + 1}`,
      ];
    case 'setting':
      return [describeSetting(value.name, [value], context)];
  }
}

function describeAbsence(
  { kind, comparisons: [{ item }] }: Difference,
  context: TextContext,
): string | undefined {
  if (item.kind === 'setting') {
    return describeSetting(item.value.name, [], context);
  }
  // The label of the choice already says so.
  return kind === 'removals' || kind === 'deletions' ? undefined : 'Without it';
}

/** Returns a line for each item that one side of `difference` has. */
export function describeVersion(
  difference: Difference,
  side: 'stored' | 'incoming',
  context: TextContext,
): string | undefined {
  const otherSide = side === 'stored' ? 'incoming' : 'stored';
  const pairs = difference.comparisons.flatMap((comparison) => {
    const item = comparison[side];
    return item === undefined ? [] : { item, otherItem: comparison[otherSide] };
  });
  if (pairs.length === 0) {
    return describeAbsence(difference, context);
  }
  const lines = pairs
    .slice(0, MAX_LINE_COUNT)
    .map(({ item, otherItem }) =>
      [...listTextParts(item, otherItem, context), quoteNote(item, otherItem)]
        .filter(Boolean)
        .join(' · '),
    );
  const hiddenCount = pairs.length - lines.length;
  return lines
    .concat(hiddenCount === 0 ? [] : `and ${context.formatter.formatInteger(hiddenCount)} more`)
    .join('\n');
}
