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
        <Footnote>
          {changes} It is shared under CC BY-SA 4.0. None of these sources endorses this app.
        </Footnote>
      </Section>
      <Section title="Built with">
        <CardList>
          <RowContent label="React Native" description="MIT license · The app’s framework." />
          <RowContent label="pdf-lib and fontkit" description="MIT license · The PDF summary." />
          <RowContent
            label="noble"
            description="MIT license · Backup encryption and the PIN’s hash."
          />
          <RowContent label="Lucide and D3" description="ISC license · Icons and charts." />
          <RowContent
            label="Inter"
            description="SIL Open Font License 1.1 · The typeface of the PDF summary. Copyright The Inter Project Authors. License: openfontlicense.org"
          />
        </CardList>
        <Footnote>The app also uses other open-source libraries.</Footnote>
      </Section>
    </Screen>
  );
}
