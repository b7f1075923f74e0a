import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';
import type { Tabs } from '@/hooks/useAppNavigation';
import { t } from '@/i18n/i18n';
import { navigationTheme } from '@/theme/library-themes';
import { SchemeContext } from '@/theme/styles';
import AppTabs from './AppTabs';
import { linking } from './links';
import { useAlertTaps } from './useAlertTaps';

export default function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<Tabs>();
  const [isReady, setIsReady] = useState(false);
  useAlertTaps(navigation, isReady);
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      onReady={() => setIsReady(true)}
      theme={navigationTheme(use(SchemeContext))}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <AppTabs />
    </NavigationContainer>
  );
}
