import { LANGUAGES, may } from '@graat/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button, Card, Icon, Page, Row, Screen, SectionTitle, Text } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useCompany } from '../../company/hooks/useCompany.ts';
import { useMe, useSession } from '../../session/hooks/useSession.ts';
import { useSignOut } from '../../session/hooks/useSignOut.ts';

function LanguageChoice(): ReactElement {
  const { t, language } = useWords();
  const { setLanguage } = useSession();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} className="gap-2">
      {LANGUAGES.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === language}
          onPress={() => setLanguage(option)}
          className={`min-h-14 flex-row items-center justify-between rounded-button border-2 bg-card px-4 active:bg-tint ${option === language ? 'border-primary' : 'border-hairline'}`}
        >
          <Text variant="strong">{t(`common.languages.${option}`)}</Text>
          {option === language && <Icon name="checkmark-circle" size={24} />}
        </Pressable>
      ))}
    </View>
  );
}

export function PreferencesScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useWords();
  const me = useMe();
  const company = useCompany();
  return (
    <Screen title={t('settings.title')}>
      <Page>
        <Card rows>
          <Row
            first
            icon="initials"
            title={me.name}
            detail={dotted(t(`common.roles.${me.role}`), company.name)}
            onPress={() => navigate('Profile')}
          />
          <Row icon="key-outline" title={t('settings.changePassword')} onPress={() => navigate('Password')} />
          {may(me.role, 'manageSetup') && (
            <Row
              icon="business-outline"
              title={t('company.details')}
              detail={t('settings.companyDetail')}
              onPress={() => navigate('CompanyDetails')}
            />
          )}
          <Row icon="sync-outline" title={t('sync.title')} onPress={() => navigate('Sync')} />
        </Card>
        <SectionTitle>{t('settings.language')}</SectionTitle>
        <LanguageChoice />
        <View className="grow" />
        <Button kind="danger" icon="log-out-outline" label={t('session.signOut')} onPress={useSignOut()} />
      </Page>
    </Screen>
  );
}
