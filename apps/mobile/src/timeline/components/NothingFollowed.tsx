import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '@/components/Button';
import Message from '@/components/Message';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n/i18n';

export default function NothingFollowed(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Message icon="chatbubbles-outline" title={t('timeline:emptyTitle')} hint={t('timeline:emptyHint')}>
        <Button
          label={t('timeline:findSpeaker')}
          onPress={() => navigation.navigate('SpeakersTab', { screen: 'Speakers', pop: true })}
        />
        <Button
          look="quiet"
          label={t('timeline:addKeyword')}
          onPress={() => navigation.navigate('KeywordsTab', { screen: 'Keywords', pop: true })}
        />
      </Message>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });
