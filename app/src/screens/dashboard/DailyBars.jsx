import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { formatTzs } from '#core/money.js';
import { Text, Touchable } from '../../components';
import { colors, spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { scaleTopOf } from './chartWeeks';

const HEIGHT = 120;
const LEAST_BAR_HEIGHT = 4;
const BAR_SHARE = 0.6;
const GRID_LINES = [0.5, HEIGHT / 2, HEIGHT - 0.5];

const DailyBars = ({ days, chosenDate, onChoose }) => {
  const { t } = useTranslation();
  const topTzs = scaleTopOf(days);
  const across = columns => `${(100 * columns) / days.length}%`;

  const drawBar = ({ date, amountTzs }, index) => {
    if (amountTzs === 0) return null;
    const height = Math.max((HEIGHT * amountTzs) / topTzs, LEAST_BAR_HEIGHT);
    return (
      <Rect
        key={date}
        x={across(index + (1 - BAR_SHARE) / 2)}
        y={HEIGHT - height}
        width={across(BAR_SHARE)}
        height={height}
        rx={3}
        fill={date === chosenDate ? colors.money : colors.coin}
      />
    );
  };

  return (
    <View style={styles.chart}>
      <Text aria-hidden variant="caption" color="muted">
        {topTzs ? formatTzs(topTzs) : t('dashboard.chart.quietWeek')}
      </Text>
      <View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={HEIGHT}>
            {GRID_LINES.map(y => (
              <Line
                key={y}
                x1={0}
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.border}
              />
            ))}
            {days.map(drawBar)}
          </Svg>
        </View>
        <View
          role="radiogroup"
          aria-label={t('dashboard.chart.title')}
          style={styles.days}
        >
          {days.map(({ date, amountTzs }) => (
            <Touchable
              key={date}
              role="radio"
              aria-checked={date === chosenDate}
              aria-label={`${formatDay(date)}: ${formatTzs(amountTzs)}`}
              onPress={() => onChoose(date)}
              style={styles.day}
            >
              <Text
                variant={date === chosenDate ? 'label' : 'small'}
                color={date === chosenDate ? 'money' : 'muted'}
              >
                {Number(date.slice(-2))}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingTop: HEIGHT + spacing.sm },
});

export default DailyBars;
