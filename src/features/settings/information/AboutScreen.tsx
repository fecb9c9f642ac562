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
  const { sourceName, sourceUrl, authors, licenseName, licenseUrl, changes } =
    REFERENCE.attribution;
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
          <RowContent label={`By the ${authors}`} description={sourceUrl} />
          <RowContent label={`Licensed under ${licenseName}`} description={licenseUrl} />
        </CardList>
        <Footnote>
          {changes} {sourceName} does not endorse this app.
        </Footnote>
      </Section>
      <Section title="Built with">
        <CardList>
          <RowContent label="React Native" value="MIT license" />
          <RowContent label="Lucide icons" value="ISC license" />
        </CardList>
      </Section>
    </Screen>
  );
}
