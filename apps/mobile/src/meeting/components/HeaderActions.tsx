import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Tappable from '@/components/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n/i18n';
import { useIsOnline } from '@/store/network';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';

interface Props {
  issueId: string;
  onFind: () => void;
  onOutline: () => void;
}

export default function HeaderActions({ issueId, onFind, onOutline }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <IconButton testID="find-open" icon="search" label={t('meeting:find')} onPress={onFind} />
      <IconButton testID="outline-open" icon="list" label={t('meeting:outline')} onPress={onOutline} />
      <Tappable
        testID="summary-open"
        disabled={!isOnline}
        onPress={() => navigation.push('Summary', { issueId })}
        style={styles.summary}
      >
        <View style={styles.pill}>
          <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {t('meeting:summary')}
          </AppText>
        </View>
      </Tappable>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { paddingLeft: space.xs, paddingRight: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
