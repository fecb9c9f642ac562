import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { TabScreen } from '../../ui/screen/TabScreen';
import { AppLockSettings } from './AppLockSettings';
import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';
import { InformationLinks } from './information/InformationLinks';
import { JournalSettings } from './JournalSettings';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  return (
    <TabScreen title="Settings">
      <Screen>
        <AppLockSettings />
        <DisplaySettings />
        <JournalSettings />
        <DataSettings />
        <InformationLinks />
        <CardList>
          <ListRow
            icon={Trash}
            label="Delete all data"
            isDestructive
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </CardList>
      </Screen>
    </TabScreen>
  );
}
