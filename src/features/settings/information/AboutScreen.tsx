import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { displayName } from '../../../../app.json';
import { version } from '../../../../package.json';
import { REFERENCE } from '../../../domain/substances/reference';
import { CardList } from '../../../ui/Card';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { Column } from '../../../ui/layout';
import { RowContent } from '../../../ui/lists/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

export function AboutScreen(): ReactNode {
  const { figureSources, medicineSources, changes } = REFERENCE.attribution;
  const sources = [...Object.values(figureSources), ...medicineSources];
  return (
    <Screen>
      <Column gap="sm" align="center">
        <IconIllustration icon={BookOpen} />
        <Text role="heading" variant="title">
          {displayName}
        </Text>
      </Column>
      <CardList>
        <RowContent label="App version" value={version} />
        <RowContent label="Reference version" value={REFERENCE.referenceVersion} />
      </CardList>
      <Section title="Reference data">
        <CardList>
          {sources.map(({ name, licenseName, credit }) => (
            <RowContent key={name} label={name} description={`${licenseName} · ${credit}`} />
          ))}
        </CardList>
        <Footnote>{changes} None of these sources endorses this app.</Footnote>
      </Section>
      <Section title="Built with">
        <CardList>
          <RowContent label="React Native" value="MIT license" />
          <RowContent label="Lucide icons" value="ISC license" />
          <RowContent label="pdf-lib" value="MIT license" />
          <RowContent label="Inter typeface" value="SIL Open Font License" />
        </CardList>
      </Section>
    </Screen>
  );
}
