export const en = {
  title: 'Settings',
  language: 'Language',
  profile: 'Profile',
  nameHint: 'As your crew sees it in the hours.',
  emailHint: 'You sign in with this address, so it cannot change.',
  companyDetail: 'Address, invoices, accounting',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  passwordIntro: 'You stay signed in here, and are signed out on other phones.',
  passwordChanged: 'Password changed',
};

export const nl: typeof en = {
  title: 'Instellingen',
  language: 'Taal',
  profile: 'Profiel',
  nameHint: 'Zoals je ploeg hem bij de uren ziet.',
  emailHint: 'Je logt in met dit adres, dus het kan niet veranderen.',
  companyDetail: 'Adres, facturen, boekhouding',
  changePassword: 'Wachtwoord wijzigen',
  currentPassword: 'Huidig wachtwoord',
  passwordIntro: 'Je blijft hier ingelogd en wordt op andere telefoons uitgelogd.',
  passwordChanged: 'Wachtwoord gewijzigd',
};
