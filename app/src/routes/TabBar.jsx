import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components';
import useUnreadCount from '../hooks/useUnreadCount';
import { colors, radius, sizes, spacing, tones } from '../theme';

const ICONS = {
  Home: 'home-variant',
  Orgs: 'office-building',
  MyCampaigns: 'bullhorn-variant',
  Activity: 'receipt-text',
  Profile: 'account-circle',
};

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  const open = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isOpen = index === state.index;
        const label = t(`common.tabs.${route.name}`);
        const count = route.name === 'Activity' ? unreadCount : 0;
        const color = isOpen ? 'navy' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isOpen}
            aria-label={count ? t('common.unread', { label, count }) : label}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View style={[styles.icon, isOpen && styles.openIcon]}>
              <Icon
                name={
                  isOpen ? ICONS[route.name] : `${ICONS[route.name]}-outline`
                }
                size={23}
                color={color}
              />
              <CountBadge count={count} style={styles.count} />
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  openIcon: { backgroundColor: tones.info.tint },
  count: { position: 'absolute', top: -2, left: 28 },
  label: { fontSize: 11, letterSpacing: -0.3 },
});

export default TabBar;
