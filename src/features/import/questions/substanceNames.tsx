import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportPlan } from '../../../domain/import/importPlan';
import type { ImportQuestion, NameMatch } from '../../../domain/import/questions';
import { addMissingPreferences, getPreference } from '../../../domain/substances/preferences';
import {
  getSubstanceKey,
  isReferenceSubstance,
  type Substance,
} from '../../../domain/substances/substance';
import { partition } from '../../../lib/arrays/partition';
import { formatDose } from '../../../locale/doseLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Dot } from '../../../ui/graphics/Dot';
import { Icon } from '../../../ui/graphics/Icon';
import { ListRow } from '../../../ui/lists/ListRow';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { Section } from '../../../ui/Section';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { NameMatchSheet } from './NameMatchSheet';
import { PagedItems } from './PagedItems';
import type { QuestionProps } from './questionProps';

function changeMatch(
  question: ImportQuestion<'substances'>,
  match: NameMatch,
  substance: Substance | null,
): ImportQuestion<'substances'> {
  const { matches } = question;
  return { ...question, matches: matches.with(matches.indexOf(match), { ...match, substance }) };
}

interface NameOptionsProps {
  match: NameMatch;
  onSelect: (substance: Substance | null) => void;
}

function NameOptions({ match, onSelect }: NameOptionsProps): ReactNode {
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const { name, sampleDose, candidates } = match;
  const hasDose = sampleDose.dose !== null || sampleDose.customUnit !== null;
  const title = hasDose ? `${name} · ${formatDose(sampleDose, formatter)}` : name;
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={name}>
        <CardList>
          {[...new Set([null, ...candidates, match.substance])].map((substance) => (
            <RadioRow
              key={substance === null ? 'custom' : getSubstanceKey(substance)}
              label={substance?.name ?? `Keep “${name}”`}
              isSelected={substance === match.substance}
              hasIndicator
              onPress={() => onSelect(substance)}
            />
          ))}
          <ListRow
            leading={<Icon icon={Search} size={24} />}
            label="Something else"
            onPress={() => openSheet(<NameMatchSheet match={match} onSelect={onSelect} />)}
          />
        </CardList>
      </View>
    </Section>
  );
}

/** Asks about each name that can mean a reference substance, but need not. */
export function UncertainNames({ question, onChange }: QuestionProps<'substances'>): ReactNode {
  return (
    <PagedItems items={question.matches.filter(({ candidates }) => candidates.length > 0)}>
      {(matches) =>
        matches.map((match) => (
          <NameOptions
            key={match.name}
            match={match}
            onSelect={(substance) => onChange(changeMatch(question, match, substance))}
          />
        ))
      }
    </PagedItems>
  );
}

function describeMatch({ substance, exactMatch }: NameMatch): string {
  if (substance === null) {
    return 'New custom substance';
  }
  if (substance !== exactMatch) {
    return `Imported as ${substance.name}`;
  }
  return isReferenceSubstance(substance) ? 'In the reference' : 'Your custom substance';
}

/** Lists every name in the color that `change` gives it. Names that need no checking are last. */
export function NameMatches({
  question,
  onChange,
  change,
}: QuestionProps<'substances'> & Pick<ImportPlan, 'change'>): ReactNode {
  const { substanceColors } = useTheme();
  const openSheet = useOpenSheet();
  const storedPreferences = useStoreState((state) => state.journal.substancePreferences);
  const preferences = useMemo(
    () => [
      ...storedPreferences,
      ...(addMissingPreferences(change, storedPreferences).savedRecords?.substancePreferences ??
        []),
    ],
    [change, storedPreferences],
  );

  function renderRow(match: NameMatch): ReactNode {
    const substance =
      match.substance ??
      change.savedRecords.customSubstances.find(({ name }) => name === match.name);
    const color = substance && getPreference(preferences, getSubstanceKey(substance)).color;
    const selectSubstance = (selected: Substance | null): void =>
      onChange(changeMatch(question, match, selected));
    return (
      <ListRow
        key={match.name}
        leading={color && <Dot color={substanceColors[color]} size={10} />}
        label={match.name}
        description={describeMatch(match)}
        onPress={() => openSheet(<NameMatchSheet match={match} onSelect={selectSubstance} />)}
      />
    );
  }

  const sortedMatches = partition(question.matches, ({ exactMatch }) => exactMatch === null).flat();
  return (
    <Section title="Substances">
      <PagedItems items={sortedMatches}>
        {(matches) => <CardList>{matches.map(renderRow)}</CardList>}
      </PagedItems>
    </Section>
  );
}
