import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../components/forms/FormSheet';
import { MAX_SUBSTANCE_NAME_LENGTH } from '../../domain/schemas/customSubstance';
import { isPrintable, OMISSION_MARK } from '../../formats/pdf/printableText';
import { useFormatter } from '../../state/StoreContext';
import { Notice } from '../../ui/feedback/Notice';
import { FormTextField } from '../../ui/fields/FormTextField';
import { Footnote } from '../../ui/Section';
import type { Spellings, UnprintableText } from './model/spelling';

const formSchema = z.object({
  terms: z.array(
    z.object({
      text: z.string(),
      spelling: z.string().trim().refine(isPrintable, 'Use Latin, Greek or Cyrillic letters'),
    }),
  ),
});

interface SpellingSheetProps {
  unprintableText: UnprintableText;
  initialSpellings: Spellings;
  onSubmit: (spellings: Spellings) => void;
}

export function SpellingSheet({
  unprintableText,
  initialSpellings,
  onSubmit,
}: SpellingSheetProps): ReactNode {
  const { terms, genericNames, noteCount } = unprintableText;
  const { formatCount } = useFormatter();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      terms: terms.map(({ text }) => ({ text, spelling: initialSpellings.get(text) ?? '' })),
    },
  });

  async function submitSpellings(values: z.infer<typeof formSchema>): Promise<void> {
    const spelledTerms = values.terms.filter(({ spelling }) => spelling !== '');
    onSubmit(new Map(spelledTerms.map(({ text, spelling }) => [text, spelling])));
  }

  return (
    <FormSheet
      title="Before you save"
      form={form}
      saveLabel="Save with these changes"
      onSave={submitSpellings}
    >
      <Footnote>
        The PDF can print only Latin, Greek and Cyrillic letters.
        {terms.length > 0 && ' Spell these names for this file, or keep their placeholders.'}
      </Footnote>
      {terms.map(({ text, placeholder }, index) => (
        <FormTextField
          key={text}
          control={form.control}
          name={`terms.${index}.spelling`}
          label={text}
          placeholder={placeholder}
          maxLength={MAX_SUBSTANCE_NAME_LENGTH}
          autoCorrect={false}
        />
      ))}
      {genericNames.length > 0 && (
        <Notice title={genericNames.join(', ')} message="Printed under the generic name only." />
      )}
      {noteCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(noteCount, 'title or note', 'titles or notes')} will have gaps`}
          message={`${OMISSION_MARK} stands in for what can’t be printed. A CSV export can hold any script.`}
        />
      )}
    </FormSheet>
  );
}
