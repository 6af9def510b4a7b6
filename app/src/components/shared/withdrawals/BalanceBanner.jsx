import { useTranslation } from 'react-i18next';
import Banner from '../../common/Banner';
import Money from '../../common/Money';
import Row from '../../common/Row';
import Text from '../../common/Text';

const BalanceBanner = ({ availableTzs, badge, children }) => {
  const { t } = useTranslation();
  return (
    <Banner>
      <Row spread>
        <Text variant="label" color="whiteSoft">
          {t('dashboard.available')}
        </Text>
        {badge}
      </Row>
      <Money
        testID="balance"
        amountTzs={availableTzs}
        variant="display"
        color="white"
      />
      {children}
    </Banner>
  );
};

export default BalanceBanner;
