import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { colors, fonts } from '../../theme/tokens.ts';
import { Button } from '../Button.tsx';
import type { Option } from '../Choices.tsx';
import { Sheet } from '../Sheet.tsx';
import { ChosenValue, FieldFrame, type FieldProps } from './FieldFrame.tsx';

export interface PickerFieldProps extends FieldProps {
  options: readonly Option[];
  value: string;
  onChange(value: string): void;
}

// The picker ignores class names on phones.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { color: colors.ink, fontFamily: fonts.semibold },
});

/** The platform's picker behind our own field. On iOS it is a tall wheel, so there it opens in a sheet. */
export function PickerField({
  label,
  error,
  hint,
  options,
  value,
  onChange,
}: PickerFieldProps): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = options.find((option) => option.value === value);
  const shown = (
    <ChosenValue label={label} value={chosen?.label} placeholder={t('common.choose')} icon="chevron-down" />
  );
  const picker = {
    // The native pickers do not read aria-label.
    accessibilityLabel: label,
    selectedValue: value,
    // Android also reports picking what was already chosen.
    onValueChange: (picked: string) => picked !== value && onChange(picked),
    children: (chosen ? options : [{ value, label: t('common.choose') }, ...options]).map((option) => (
      <Picker.Item key={option.value} {...option} />
    )),
  };
  return (
    <FieldFrame error={error} hint={hint} active={open}>
      {Platform.OS === 'ios' ? (
        <>
          <Pressable
            role="button"
            aria-label={`${label}: ${chosen?.label ?? t('common.choose')}`}
            onPress={() => setOpen(true)}
            className="active:bg-tint"
          >
            {shown}
          </Pressable>
          {open && (
            <Sheet title={label} onClose={close}>
              <Picker {...picker} itemStyle={styles.wheelItem} />
              <Button label={t('common.done')} onPress={close} />
            </Sheet>
          )}
        </>
      ) : (
        <>
          {shown}
          <Picker
            {...picker}
            prompt={label}
            style={styles.unseen}
            onFocus={() => setOpen(true)}
            onBlur={close}
          />
        </>
      )}
    </FieldFrame>
  );
}
