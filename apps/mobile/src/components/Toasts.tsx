import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/services/toast';
import { themedStyles } from '@/theme/styles';
import { MAX_CONTENT_WIDTH, radii, shadows, space } from '@/theme/tokens';
import AppText from './AppText';
import Tappable from './Tappable';

const ABOVE_TAB_BAR = 72;

function ToastNote({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  const { action } = props;
  return (
    <View testID="toast" role="alert" style={styles.toast}>
      <AppText variant="excerpt" color="onPrimary" style={styles.text}>
        {text1}
      </AppText>
      {action && (
        <Tappable
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="label" color="onPrimary" style={styles.action}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const config = { note: (params: ToastConfigParams<{ action?: ToastAction }>) => <ToastNote {...params} /> };

export default function Toasts(): ReactElement {
  return (
    // Until the first toast, the default type would be drawn unseen: 340 wide, and a stop for the keyboard.
    <Toast
      config={config}
      type="note"
      position="bottom"
      bottomOffset={ABOVE_TAB_BAR + useSafeAreaInsets().bottom}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: { textDecorationLine: 'underline' },
}));
