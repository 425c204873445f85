import { checkForm, type Checked, type FieldErrors, type NumberFields } from '@graat/domain';
import { useNavigation } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useWords } from '../i18n/useWords.ts';
import { useAction, type Action } from './useAction.ts';
import { useLeaveGuard } from './useLeaveGuard.ts';

export interface Form<Values extends FieldValues = FieldValues> {
  methods: UseFormReturn;
  values: Values;
  set(values: Partial<Values>): void;
  action: Action;
  submit(): void;
  /** Goes back without asking about changes. */
  close(): void;
}

interface Options<Values, Input> {
  /** What the fields hold at first. Numbers are text. */
  defaults: Values;
  save(input: Input, form: Pick<Form, 'close'>): Promise<unknown>;
  /** Whether leaving with changes asks first. */
  guarded?: boolean;
}

/** A form whose errors, its own or the server's, stand under their fields. What was typed always stays. */
export function useCheckedForm<Values extends FieldValues, Input>({
  defaults,
  check,
  save,
  guarded = true,
}: Options<Values, Input> & { check(values: Values): Checked<Input> }): Form<Values> {
  const navigation = useNavigation();
  const resolver = (typed: Values): object => {
    const checked = check(typed);
    return checked.ok
      ? { values: checked.value, errors: {} }
      : { values: {}, errors: mapValues(checked.fields, (message) => ({ type: 'check', message })) };
  };
  const methods = useForm({
    defaultValues: defaults as DefaultValues<Values>,
    resolver: resolver as Resolver<Values, unknown, Input>,
  });
  const values = useWatch({ control: methods.control }) as Values;
  const action = useAction(JSON.stringify(values));
  const release = useLeaveGuard(methods.formState.isDirty && guarded);

  function close(): void {
    release();
    navigation.goBack();
  }

  const ownFields = (fields: FieldErrors): [string, string][] =>
    Object.entries(fields).filter(([name]) => name in defaults);

  async function saveChecked(input: Input): Promise<void> {
    const failure = await action.run(() => save(input, { close }));
    if (failure?.kind !== 'refused') return;
    for (const [name, message] of ownFields(failure.fields)) {
      methods.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
  }

  const shownUnderField = action.failure?.kind === 'refused' && ownFields(action.failure.fields).length > 0;
  return {
    methods: methods as unknown as UseFormReturn,
    values,
    set(changes) {
      for (const [name, value] of Object.entries(changes)) {
        methods.setValue(name as Path<Values>, value, {
          shouldDirty: true,
          shouldValidate: methods.formState.isSubmitted,
        });
      }
    },
    action: shownUnderField ? { ...action, failure: undefined } : action,
    submit: () => void methods.handleSubmit(saveChecked)(),
    close,
  };
}

/** A form that is checked by the schema that the server uses. */
export function useSchemaForm<Values extends FieldValues, Schema extends z.ZodType>({
  schema,
  numbers = {},
  ...options
}: Options<Values, z.output<Schema>> & { schema: Schema; numbers?: NumberFields }): Form<Values> {
  const { language } = useWords();
  return useCheckedForm({ ...options, check: (values) => checkForm(schema, values, numbers, language) });
}
