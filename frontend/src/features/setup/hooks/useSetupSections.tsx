import { findRate, hourlyCostOn, type Member, type Size } from '@graat/domain';
import { partition } from 'es-toolkit';
import { CardTitle, LinkButton, type RowProps, type Section } from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate, type SetupTab } from '../../../navigation/routes.ts';
import { FORMS } from './useProgress.ts';
import { useSetup } from './useSetup.ts';

export type SetupRow = RowProps & { id: string };

/** The rows of one Setup tab. The rates are those of one client. */
export function useSetupSections(tab: SetupTab, clientId: string): Section<SetupRow>[] {
  const { t, format } = useWords();
  const navigate = useNavigate();
  const today = useToday();
  const { clients, locations, species, sizesOf, members, rates, ratesFor, nameOf } = useSetup();
  const opening = (id: string): Pick<SetupRow, 'id' | 'onPress'> => ({
    id,
    onPress: () => navigate(FORMS[tab] as 'ClientForm', { id }),
  });

  const sizeTitle = (label: string): string => (/^\d+$/.test(label) ? `${t('common.size')} ${label}` : label);

  function listed<Item extends { id: string; name: string; archived?: boolean; active?: boolean }>(
    items: Item[],
    rowOf: (item: Item) => Omit<RowProps, 'title'>,
  ): Section<SetupRow>[] {
    const [current, former] = partition(items, ({ archived, active = true }) => active && !archived);
    const rows = (part: Item[]): SetupRow[] =>
      part.map((item) => ({ title: item.name, ...rowOf(item), ...opening(item.id) }));
    return [
      { key: 'current', items: rows(current) },
      {
        key: 'former',
        title: <CardTitle title={t(tab === 'members' ? 'setup.members.inactive' : 'setup.archived')} />,
        items: rows(former),
      },
    ];
  }

  function memberRow({ role, email, authUserId, active, hourlyCosts = [] }: Member): Omit<RowProps, 'title'> {
    const cost = hourlyCostOn(hourlyCosts, today);
    return {
      icon: 'initials',
      detail: t(`common.roles.${role}`),
      value: cost > 0 ? format.euro(cost) : undefined,
      valueDetail: t('setup.members.perHour'),
      badges: [
        active &&
          !authUserId &&
          (email
            ? { label: t('setup.members.invited'), tone: 'info' }
            : { label: t('setup.members.noLogin'), tone: 'muted-strong' }),
        active && cost === 0 && { label: t('setup.members.noCost'), tone: 'warning' },
      ],
    };
  }

  function rateRow({ id: sizeId, speciesId, label }: Size): SetupRow {
    const all = ratesFor(clientId, sizeId);
    const current = findRate(all, { clientId, sizeId, date: today });
    const coming = all.find(({ validFrom }) => validFrom > today);
    return {
      id: sizeId,
      title: sizeTitle(label),
      detail: current && t('setup.rates.since', { date: format.date(current.validFrom) }),
      value: current && format.price(current.pricePerKgNet),
      badges: [
        !current && { label: t('production.noRate'), tone: 'warning' },
        coming && {
          label: t('setup.rates.coming', {
            price: format.price(coming.pricePerKgNet),
            date: format.shortDate(coming.validFrom),
          }),
          tone: 'info',
        },
      ],
      onPress: () => navigate('RateForm', { clientId, speciesId, sizeId }),
    };
  }

  switch (tab) {
    case 'clients':
      return listed(clients, ({ city, paymentDays = 0 }) => ({
        icon: 'business-outline',
        detail: dotted(city, t('common.days', { count: paymentDays })),
      }));
    case 'locations':
      return listed(locations, (location) => ({
        icon: 'location-outline',
        detail: nameOf('clients', location.clientId),
        badges: location.leaderIds?.map((id) => ({ label: nameOf('members', id), tone: 'muted-strong' })),
      }));
    case 'species':
      return listed(species, ({ id }) => {
        const count = sizesOf(id).length;
        return count > 0
          ? { icon: 'fish-outline', detail: t('setup.species.sizes', { count }) }
          : { icon: 'fish-outline', badges: [{ label: t('setup.species.noSizes'), tone: 'warning' }] };
      });
    case 'sizes':
      return species.map(({ id, name }) => ({
        key: id,
        title: (
          <CardTitle title={name}>
            <LinkButton
              icon="add"
              label={t('common.size')}
              onPress={() => navigate('SizeForm', { speciesId: id })}
            />
          </CardTitle>
        ),
        items: sizesOf(id).map((size) => ({
          title: sizeTitle(size.label),
          badges: [size.archived && { label: t('setup.archived'), tone: 'muted-strong' }],
          ...opening(size.id),
        })),
      }));
    case 'rates':
      return species
        .filter(({ archived }) => !archived && rates.length > 0)
        .map(({ id, name }) => ({
          key: id,
          title: (
            <CardTitle title={name}>
              <LinkButton
                leadsOn
                label={t('setup.rates.allSizes')}
                onPress={() => navigate('RateForm', { clientId, speciesId: id })}
              />
            </CardTitle>
          ),
          items: sizesOf(id)
            .filter(({ archived }) => !archived)
            .map(rateRow),
        }));
    case 'members':
      return listed(members, memberRow);
  }
}
