import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  DeleteButton,
  FailureNotice,
  IconButton,
  LinkButton,
  Pair,
  Screen,
  TextField,
  type Focusable,
} from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { BatchChoices } from '../components/BatchChoices.tsx';
import { Keypad, type Typing } from '../components/Keypad.tsx';
import { LivePrice } from '../components/LivePrice.tsx';
import { useBatchForm } from '../hooks/useBatchForm.ts';

/** The height that all fields need above a keypad of four rows. */
const ROOMY = 745;

export function BatchFormScreen({ route: { params } }: ScreenProps<'BatchForm'>): ReactElement {
  const { t } = useWords();
  const form = useBatchForm(params);
  const { errors, change, action } = form;
  const { netKg, grossKg, note, ...choices } = form.values;
  const { top, bottom } = useSafeAreaInsets();
  const short = useWindowDimensions().height - top - bottom < ROOMY;
  const [active, setActive] = useState<'netKg' | 'grossKg' | 'note'>('netKg');
  const netField = useRef<Focusable>(null);
  const fields = useRef<ScrollView>(null);
  const isNew = !params.editing && !params.replacing;

  const showWeights = (): void => fields.current?.scrollToEnd({ animated: false });
  const type = useCallback(
    (typing: Typing) => change((typed) => ({ [active]: typing(typed[active]) })),
    [active, change],
  );
  const bound = (
    name: typeof active,
  ): {
    active: boolean;
    error?: string;
    onChange(text: string): void;
    onFocusChange(focused: boolean): void;
  } => ({
    active: active === name,
    error: errors[name],
    onChange: (text) => change({ [name]: text }),
    onFocusChange: (focused) => focused && setActive(name),
  });

  function backToNet(): void {
    Keyboard.dismiss();
    setActive('netKg');
    netField.current?.focus();
  }

  const save = (
    <Button fills={isNew} icon="checkmark" label={t('common.save')} onPress={() => form.save('close')} />
  );
  const footer =
    active === 'note' ? (
      <Button kind="secondary" label={t('common.done')} onPress={backToNet} />
    ) : (
      <>
        <FailureNotice failure={action.failure} />
        <LivePrice form={form} />
        <Keypad short={short} onType={type} />
        {isNew ? (
          <Pair>
            <Button
              kind="secondary"
              label={t('production.saveAndNext')}
              onPress={async () => (await form.save('next')) && backToNet()}
            />
            {save}
          </Pair>
        ) : (
          save
        )}
      </>
    );
  const hasNote = note !== '' || active === 'note';
  const addNote = {
    icon: 'create-outline',
    label: t('production.addNote'),
    onPress: () => setActive('note'),
  } as const;
  const actions = (
    <>
      {short && !hasNote && <IconButton tone="card" {...addNote} />}
      {params.editing && !params.replacing && (
        <DeleteButton
          title={t('production.deleteTitle')}
          message={t('production.deleteMessage')}
          action={action}
          onDelete={form.remove}
        />
      )}
    </>
  );

  return (
    <Screen title={t(isNew ? 'production.add' : 'production.edit')} actions={actions} footer={footer}>
      <ScrollView
        ref={fields}
        onContentSizeChange={showWeights}
        onLayout={showWeights}
        keyboardShouldPersistTaps="always"
        contentContainerClassName={short ? 'gap-1.5 px-4 py-1.5' : 'gap-2 px-4 pt-3'}
      >
        <BatchChoices {...choices} recent={form.recent} errors={errors} change={change} />
        <Pair>
          <TextField
            ref={netField}
            kind="weight"
            label={t('production.netKg')}
            value={netKg}
            autoFocus
            {...bound('netKg')}
          />
          <TextField kind="weight" label={t('production.grossKg')} value={grossKg} {...bound('grossKg')} />
        </Pair>
        {hasNote && (
          <TextField
            kind="note"
            label={t('production.note')}
            value={note}
            autoFocus={active === 'note'}
            {...bound('note')}
          />
        )}
        {!short && !hasNote && (
          <View className="items-start">
            <LinkButton {...addNote} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}
