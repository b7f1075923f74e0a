import type { Decision } from '@parliament/minutes/reading';
import type { ReactElement } from 'react';
import AppText from '@/components/AppText';
import { t } from '@/i18n/i18n';
import OutlineRow from './OutlineRow';

export default function DecisionRow({
  decision,
  onPress,
}: {
  decision: Decision;
  onPress: () => void;
}): ReactElement {
  return (
    <OutlineRow testID={`decision-${decision.speechOrder}`} onPress={onPress}>
      <AppText variant="captionBold" color="teal">
        {t(`meeting:${decision.method}`)}
      </AppText>
      {decision.proposal && (
        <AppText variant="detail" color="label">
          {decision.proposal.text}
        </AppText>
      )}
      <AppText variant="label" color="heading">
        {decision.text}
      </AppText>
    </OutlineRow>
  );
}
