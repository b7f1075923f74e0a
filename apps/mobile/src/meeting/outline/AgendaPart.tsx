import type { FrontMatter } from '@parliament/minutes/reading';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '@/components/AppText';
import SectionLabel from '@/components/SectionLabel';
import { t } from '@/i18n/i18n';

export default function AgendaPart({ agenda, attendance }: FrontMatter): ReactElement {
  return (
    <>
      <SectionLabel>{t('meeting:agenda')}</SectionLabel>
      {(agenda.length > 0 ? agenda : [t('meeting:noAgenda')]).map((item, index) => (
        <AppText key={index} variant="excerpt">
          {item}
        </AppText>
      ))}
      {attendance.length > 0 && <SectionLabel>{t('meeting:attendance')}</SectionLabel>}
      {attendance.map(({ heading, people }, index) => (
        <View key={index}>
          {!!heading && (
            <AppText variant="detailBold" color="label">
              {heading}
            </AppText>
          )}
          <AppText variant="excerpt">
            {people.map(({ name, title }) => (title ? `${name}（${title}）` : name)).join('、')}
          </AppText>
        </View>
      ))}
    </>
  );
}
