import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { privacyPolicyUrl, supportUrl } from '../../../../app.json';
import { version } from '../../../../package.json';
import { useStackNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/lists/ListRow';
import { Section } from '../../../ui/Section';
import { openHostedPage } from './openHostedPage';

export function InformationLinks(): ReactNode {
  const { links } = useServices();
  const { navigate } = useStackNavigation();
  return (
    <Section title="Help and information">
      <CardList>
        <ListRow icon={Info} label="Disclaimer" onPress={() => navigate('Disclaimer')} />
        <ListRow
          icon={ShieldCheck}
          label="Privacy policy"
          onPress={() =>
            void openHostedPage(links, privacyPolicyUrl, () => navigate('PrivacyPolicy'))
          }
        />
        <ListRow
          icon={LifeBuoy}
          label="Support"
          onPress={() => void openHostedPage(links, supportUrl, () => navigate('Support'))}
        />
        <ListRow
          icon={Smartphone}
          label="About"
          value={`Version ${version}`}
          onPress={() => navigate('About')}
        />
      </CardList>
    </Section>
  );
}
