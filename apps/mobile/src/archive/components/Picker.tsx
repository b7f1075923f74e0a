import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import { themedStyles, useColors } from '@/theme/styles';
import { radii, shadows, space, TOUCH_TARGET } from '@/theme/tokens';
import { tidyDropdownAround } from './dropdown-access';

interface Option {
  value: number | null;
  label: string;
}

interface Props {
  label: string;
  options: Option[];
  value: number | null;
  onChange: (value: number | null) => void;
  isInvalid: boolean;
  testID: string;
}

/** The dropdown's own field and rows have no role or state, so ours are drawn inside them. */
export default function Picker({ label, options, value, onChange, isInvalid, testID }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const dropdown = useRef<IDropdownRef>(null);
  const chosen = options.find((option) => option.value === value);

  const renderField = (isOpen = false): ReactElement => (
    <Tappable
      ref={(field) => tidyDropdownAround(field, label)}
      testID={testID}
      aria-label={`${label}: ${chosen?.label}`}
      aria-expanded={isOpen}
      onPress={() => dropdown.current?.open()}
      style={[styles.row, styles.field, isInvalid && styles.invalid]}
    >
      <AppText style={styles.text}>{chosen?.label}</AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Tappable>
  );

  const renderOption = (option: Option): ReactElement => (
    <Tappable
      ref={option.value === value ? (row) => tidyDropdownAround(row, label) : undefined}
      role="radio"
      aria-checked={option.value === value}
      onPress={() => {
        onChange(option.value);
        dropdown.current?.close();
      }}
      style={styles.row}
    >
      <AppText style={styles.text}>{option.label}</AppText>
      {option.value === value && <Icon name="checkmark" size={18} color="current" />}
    </Tappable>
  );

  return (
    <View style={styles.picker}>
      <AppText variant="label" color="label">
        {label}
      </AppText>
      <Dropdown
        ref={dropdown}
        data={options}
        labelField="label"
        valueField="label"
        itemAccessibilityLabelField="none"
        value={chosen?.label}
        onChange={(option: Option) => onChange(option.value)}
        renderLeftIcon={renderField}
        renderRightIcon={() => null}
        renderItem={renderOption}
        selectedTextProps={{ style: styles.unused }}
        flatListProps={{ role: 'radiogroup', accessibilityLabel: label, initialNumToRender: options.length }}
        inverted={false}
        activeColor={colors.quiet}
        containerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { flexGrow: 1, flexBasis: 120, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET + 2,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.error },
  text: { flex: 1 },
  unused: { display: 'none' },
  list: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.form,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.form,
  },
}));
