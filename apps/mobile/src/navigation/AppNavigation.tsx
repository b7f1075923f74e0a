import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import type { Tabs } from '@/hooks/useAppNavigation';
import { t } from '@/i18n/i18n';
import { navigationTheme } from '@/theme/library-themes';
import { SchemeContext } from '@/theme/styles';
import AppTabs from './AppTabs';
import { linking } from './links';

export default function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<Tabs>();
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={navigationTheme(use(SchemeContext))}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <AppTabs />
    </NavigationContainer>
  );
}
