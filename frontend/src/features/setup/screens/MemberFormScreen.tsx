import { ROLES, hourlyCostOn, hourlyCostField, memberInput, orElse, type Api } from '@graat/domain';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  Button,
  Card,
  CardTitle,
  FormCheck,
  FormChecklist,
  FormDate,
  FormPicker,
  FormScreen,
  FormText,
  Pair,
  Row,
  useFeedback,
} from '../../../components/index.ts';
import { useChange, useNewId } from '../../../hooks/useAction.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { distinctLocations, optionsOf, useSetup } from '../hooks/useSetup.ts';

const schema = memberInput.extend({ locationIds: z.array(z.string()) });
/** A new member needs only a name. Emptying a stored cost is more likely a slip. */
const newSchema = schema.extend({ hourlyCost: orElse(hourlyCostField, 0) });

export function MemberFormScreen({ route: { params } }: ScreenProps<'MemberForm'>): ReactElement {
  const { t, format } = useWords();
  const { tell } = useFeedback();
  const setup = useSetup();
  const change = useChange();
  const newId = useNewId();
  const today = useToday();
  const id = params.id ?? newId;
  const stored = params.id ? setup.byId.members[id] : undefined;
  const costs = stored?.hourlyCosts ?? [];
  const costToday = stored ? format.editable(hourlyCostOn(costs, today)) : '';
  const ledIds = setup.locations
    .filter(({ leaderIds }) => leaderIds?.includes(id))
    .map((location) => location.id);

  async function lead(api: Api, locationIds: string[]): Promise<void> {
    const changed = xor(ledIds, locationIds);
    for (const { clientId = '', leaderIds = [], ...location } of setup.locations) {
      if (changed.includes(location.id)) {
        await api.putLocation({
          id: location.id,
          body: { ...location, clientId, leaderIds: xor(leaderIds, [id]) },
        });
      }
    }
  }

  const form = useSchemaForm({
    schema: stored ? schema : newSchema,
    defaults: {
      name: stored?.name ?? '',
      email: stored?.email ?? '',
      role: stored?.role ?? 'employee',
      hourlyCost: costToday,
      hourlyCostFrom: '',
      active: stored?.active ?? true,
      locationIds: ledIds,
    },
    numbers: { hourlyCost: 'small' },
    async save({ locationIds, ...body }, { close }) {
      await change((api) =>
        api.putMember({ id, body }).then(() => lead(api, body.role === 'leader' ? locationIds : [])),
      );
      if (body.active && body.email && body.email !== stored?.email) tell(t('setup.members.invitationSent'));
      close();
    },
  });
  const { role, hourlyCost } = form.values;
  const inviteAgain = (): Promise<void> =>
    change((api) => api.inviteMember({ id })).then(() => tell(t('setup.members.invitationSent')));

  return (
    <FormScreen title={t(stored ? 'setup.members.edit' : 'setup.members.add')} form={form}>
      <FormText name="name" kind="name" label={t('common.name')} />
      <FormText
        name="email"
        kind="email"
        label={t('setup.members.email')}
        readOnly={!!stored?.authUserId}
        hint={t(stored?.authUserId ? 'setup.members.emailFixed' : 'setup.members.emailHint')}
      />
      <Pair>
        <FormPicker
          name="role"
          label={t('setup.members.role')}
          hint={t(`setup.members.roleHints.${role}`)}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
        <FormText
          name="hourlyCost"
          kind="decimal"
          label={t('setup.members.cost')}
          hint={t('setup.members.costHint')}
        />
      </Pair>
      {stored && hourlyCost !== costToday && (
        <FormDate
          name="hourlyCostFrom"
          label={t('setup.members.costFrom')}
          placeholder={t(costs.some(({ cost }) => cost > 0) ? 'common.today' : 'setup.members.fromStart')}
        />
      )}
      {role === 'leader' && (
        <FormChecklist
          name="locationIds"
          title={t('setup.members.leads')}
          options={optionsOf(distinctLocations(setup))}
          note={t('setup.locations.leadersHint')}
        />
      )}
      {stored && (
        <FormCheck name="active" label={t('setup.members.active')} detail={t('setup.members.activeDetail')} />
      )}
      {!!stored?.email && stored.active && !stored.authUserId && (
        <Button
          kind="secondary"
          icon="mail-outline"
          label={t('setup.members.inviteAgain')}
          onPress={() => form.action.run(inviteAgain)}
        />
      )}
      {costs.length > 1 && (
        <Card rows>
          <CardTitle title={t('setup.members.costHistory')} />
          {[...costs].reverse().map(({ from, cost }) => (
            <Row
              key={from}
              title={from ? t('setup.rates.from', { date: format.date(from) }) : t('setup.members.fromStart')}
              value={format.euro(cost)}
            />
          ))}
        </Card>
      )}
    </FormScreen>
  );
}
