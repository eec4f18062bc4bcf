import BellRing from 'lucide-react-native/icons/bell-ring';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {Button} from '../../shared/components/Button';
import {IconButton} from '../../shared/components/IconButton';
import {Screen, ScreenFrame} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectSiteSummaries} from '../../store/siteSelectors';
import {SiteList} from './SiteList';
import {useCatalogueCheck, useInitialCatalogueCheck} from './useCatalogueCheck';

const TITLE = 'Sites you use';

export function SitesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const summaries = useAppData(selectSiteSummaries);
  const check = useCatalogueCheck();
  useInitialCatalogueCheck();

  const addButton = (
    <Button
      icon={Plus}
      label="Add a site"
      onPress={() => navigation.navigate('AddSite')}
    />
  );
  if (summaries.length === 0) {
    return (
      <Screen title={TITLE} footer={addButton}>
        <StateView
          icon={Globe}
          accentIcons={[Lock, Search, BellRing]}
          title="Know when a site is breached"
          text="Add the sites where you have an account, and we'll watch them. The list never leaves your phone."
        />
        <AskAdvisorRow tab="Sites" />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={TITLE}
      headerAction={
        <IconButton icon={RefreshCw} label="Check now" onPress={check.start} />
      }
      footer={addButton}>
      <SiteList summaries={summaries} />
    </ScreenFrame>
  );
}
