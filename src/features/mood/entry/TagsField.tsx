import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { resolveTags } from '../../../domain/mood/tags';
import { Chip } from '../../../ui/controls/Chip';
import { FieldError } from '../../../ui/fields/FieldError';
import { TextField } from '../../../ui/fields/TextField';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import type { MoodFormControl } from './useMoodForm';

const INITIAL_TAG_COUNT = 6;
const ADDITIONAL_TAG_COUNT = 30;

interface TagsFieldProps {
  control: MoodFormControl;
  /** In the order in which they are offered. */
  usedTags: readonly string[];
}

export function TagsField({ control, usedTags }: TagsFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'tags' });
  const { selectedTags, typedText } = field.value;
  const errorMessage = fieldState.error?.message;
  const [isInputVisible, setIsInputVisible] = useState(false);
  // Tags are only appended, so a chip keeps its index when it is selected or deselected.
  const [offeredTags, setOfferedTags] = useState(
    () => new Set([...selectedTags, ...usedTags.slice(0, INITIAL_TAG_COUNT)]),
  );
  const visibleTags = new Set([...offeredTags, ...selectedTags]);
  const hiddenTags = usedTags.filter((tag) => !visibleTags.has(tag));

  function showTags(tags: readonly string[]): void {
    setOfferedTags(new Set([...visibleTags, ...tags]));
  }

  function toggleTag(tag: string): void {
    showTags([tag]);
    field.onChange({
      selectedTags: selectedTags.includes(tag)
        ? selectedTags.filter((selectedTag) => selectedTag !== tag)
        : [...selectedTags, tag],
      typedText,
    });
  }

  function addTypedTags(): void {
    if (errorMessage === undefined) {
      const tags = resolveTags(field.value, usedTags);
      field.onChange({ selectedTags: tags, typedText: '' });
      showTags(tags);
      setIsInputVisible(false);
    }
  }

  return (
    <>
      {(visibleTags.size > 0 || !isInputVisible) && (
        <Section title="Tags">
          <Row gap="sm" canWrap>
            {[...visibleTags].map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                isSelected={selectedTags.includes(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
            {hiddenTags.length > 0 && (
              <Chip
                label="More"
                accessibilityLabel="More tags"
                leading={<Icon icon={Ellipsis} size={16} />}
                onPress={() => showTags(hiddenTags.slice(0, ADDITIONAL_TAG_COUNT))}
              />
            )}
            {!isInputVisible && (
              <Chip
                label="New"
                accessibilityLabel="New tag"
                leading={<Icon icon={Plus} size={16} />}
                onPress={() => setIsInputVisible(true)}
              />
            )}
          </Row>
          {!isInputVisible && <FieldError message={errorMessage} />}
        </Section>
      )}
      {isInputVisible && (
        <TextField
          label="New tag"
          hint="Separate several tags with commas."
          autoFocus
          autoCapitalize="none"
          value={typedText}
          errorMessage={errorMessage}
          onChangeText={(text) => field.onChange({ selectedTags, typedText: text })}
          onSubmitEditing={addTypedTags}
        />
      )}
    </>
  );
}
