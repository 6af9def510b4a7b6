import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refresh } from '../../api';
import { Card, IconRow, Screen, Section } from '../../components';
import { useUser } from '../../store/session';
import { spacing } from '../../theme';
import DataCopyRow from './DataCopyRow';
import Identity from './Identity';
import LanguageChoice from './LanguageChoice';
import SignOutRow from './SignOutRow';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) return null;

  const open = screen => () => navigation.navigate(screen);

  return (
    <Screen bare onRefresh={() => refresh('/me')}>
      <Identity user={user} />
      <View style={styles.sections}>
        {user.role === 'staff' && (
          <Card flush>
            <IconRow
              icon="shield-check-outline"
              tone="warning"
              title={t('profile.staff')}
              subtitle={t('profile.staffHint')}
              onPress={open('Staff')}
            />
          </Card>
        )}
        <Section title={t('profile.account')}>
          <Card flush>
            <IconRow
              icon="account-edit-outline"
              title={t('profile.details.title')}
              subtitle={t('profile.details.hint')}
              onPress={open('Details')}
            />
            <IconRow
              icon="cellphone-link"
              title={t('profile.devices.title')}
              onPress={open('Devices')}
            />
            <IconRow
              icon="sim-outline"
              title={t('profile.number.title')}
              onPress={open('ChangeNumber')}
            />
          </Card>
        </Section>
        <Section title={t('profile.fundraising')}>
          <Card flush>
            <IconRow
              icon="wallet-outline"
              tone="success"
              title={t('wallets.title')}
              onPress={open('Wallets')}
            />
            <IconRow
              icon="office-building-outline"
              tone="success"
              title={t('profile.orgs')}
              subtitle={t('profile.orgsHint')}
              onPress={open('MyOrgs')}
            />
          </Card>
        </Section>
        <Section title={t('profile.language')}>
          <LanguageChoice />
        </Section>
        <Section title={t('profile.yourData')}>
          <Card flush>
            <DataCopyRow />
            <IconRow
              icon="shield-lock-outline"
              tone="neutral"
              title={t('profile.privacy.title')}
              onPress={open('Privacy')}
            />
          </Card>
        </Section>
        <Card flush>
          <SignOutRow />
          <IconRow
            danger
            icon="account-remove-outline"
            title={t('profile.deletion.title')}
            onPress={open('DeleteAccount')}
          />
        </Card>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xl },
});

export default ProfileScreen;
