import { NAMED_COUNTRIES, countryName, readTypedTime } from '@graat/domain';
import { sortBy, union, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Card, CardTitle, Footnote } from '../Card.tsx';
import type { Option } from '../Choices.tsx';
import { DateField, type DateFieldProps } from '../fields/DateField.tsx';
import { FieldFrame, Pair } from '../fields/FieldFrame.tsx';
import { PickerField, type PickerFieldProps } from '../fields/PickerField.tsx';
import { TextField, type TextFieldProps } from '../fields/TextField.tsx';
import { Row } from '../Row.tsx';

/** A field that takes its value and its error from the form around it. */
type Named<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function FormText({ name, ...props }: Named<TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <TextField {...props} ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}

/** A time of day, typed as digits and tidied on leaving the field. */
export function FormTime(props: Named<TextFieldProps>): ReactElement {
  const { value, onChange } = useController({ name: props.name }).field;
  return (
    <FormText
      {...props}
      kind="digits"
      selectTextOnFocus
      onFocusChange={(focused) => !focused && onChange(readTypedTime(value) ?? value)}
    />
  );
}

export function FormPicker({
  name,
  onPick,
  ...props
}: Named<PickerFieldProps> & { onPick?: (value: string) => void }): ReactElement {
  const { field, fieldState } = useController({ name });
  function pick(value: string): void {
    field.onChange(value);
    onPick?.(value);
  }
  return <PickerField {...props} value={field.value} onChange={pick} error={fieldState.error?.message} />;
}

export function FormDate({ name, ...props }: Named<DateFieldProps>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <DateField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormCheck({
  name,
  label,
  detail,
}: {
  name: string;
  label: string;
  detail: string;
}): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <View className="px-2.5">
        <Row
          first
          title={label}
          detail={detail}
          checked={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </View>
    </FieldFrame>
  );
}

export function FormChecklist({
  name,
  title,
  options,
  note,
}: {
  name: string;
  title: string;
  options: Option[];
  note: string;
}): ReactElement {
  const { value: ticked, onChange } = useController({ name }).field;
  return (
    <Card rows>
      <CardTitle title={title} />
      {options.map(({ value, label }) => (
        <Row
          key={value}
          title={label}
          checked={ticked.includes(value)}
          onPress={() => onChange(xor(ticked, [value]))}
        />
      ))}
      <Footnote>{note}</Footnote>
    </Card>
  );
}

export function AddressFields(): ReactElement {
  const { t, language } = useWords();
  const codes = union(NAMED_COUNTRIES, [useWatch({ name: 'country' })]);
  return (
    <>
      <FormText name="address" kind="name" label={t('common.address')} />
      <Pair>
        <FormText name="postcode" kind="registration" label={t('common.postcode')} />
        <FormText name="city" kind="name" label={t('common.city')} />
      </Pair>
      <FormPicker
        name="country"
        label={t('common.country')}
        options={sortBy(
          codes.map((value) => ({ value, label: countryName(value, language) })),
          ['label'],
        )}
      />
    </>
  );
}
