import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CampaignStrip, Icon, Row, Text } from '../../components';
import useKeyboardOpen from '../../hooks/useKeyboardOpen';
import { useLinkedCampaign } from '../../routes/campaignLinks';
import { spacing } from '../../theme';
import LanguageSwitch from './LanguageSwitch';
import Wordmark from './Wordmark';

// The height of the form below with its button, and what must be left to show the promises.
const FORM_HEIGHT = 480;
const PROMISES_FROM = 250;

const PROMISES = {
  'cellphone-check': 'auth.welcome.give',
  'lightning-bolt-outline': 'auth.welcome.watch',
  'receipt-text-check-outline': 'auth.welcome.follow',
};

/** Takes whatever room the form and the keyboard leave. */
const WelcomeTop = () => {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isTyping = useKeyboardOpen();
  const campaign = useLinkedCampaign();
  const minHeight = isTyping ? 0 : height - FORM_HEIGHT * fontScale;

  return (
    <View style={[styles.top, { minHeight }]}>
      <Row spread>
        <Wordmark />
        <LanguageSwitch />
      </Row>
      {!isTyping && (
        <View style={styles.words}>
          <Text variant="display" color="white" style={styles.motto}>
            {t('auth.welcome.motto')}
          </Text>
          {campaign && (
            <>
              <Text color="white">{t('auth.welcome.linked')}</Text>
              <CampaignStrip campaign={campaign} />
            </>
          )}
          {!campaign &&
            minHeight >= PROMISES_FROM &&
            Object.entries(PROMISES).map(([icon, promise]) => (
              <Row key={icon} gap={spacing.md}>
                <Icon name={icon} color="coin" />
                <Text color="white">{t(promise)}</Text>
              </Row>
            ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  top: { gap: spacing.xl, paddingTop: spacing.sm },
  words: { gap: spacing.md, marginVertical: 'auto' },
  motto: { marginBottom: spacing.sm },
});

export default WelcomeTop;
