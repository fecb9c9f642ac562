import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { displayName } from '../../../../app.json';
import { version } from '../../../../package.json';
import { REFERENCE } from '../../../domain/substances/reference';
import { CardList } from '../../../ui/Card';
import { IconIllustration } from '../../../ui/IconIllustration';
import { Column } from '../../../ui/layout';
import { RowContent } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TopicCard } from './TopicCard';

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
      <TopicCard
        title="Reference data"
        paragraphs={[
          `From ${sourceName} (${sourceUrl}), by the ${authors}. Licensed under ${licenseName} (${licenseUrl}).`,
          `${changes} ${sourceName} does not endorse this app.`,
        ]}
      />
      <TopicCard
        title="Software"
        paragraphs={[
          'Built with React Native and other open-source libraries. The icons are from Lucide, under the ISC license.',
        ]}
      />
    </Screen>
  );
}
