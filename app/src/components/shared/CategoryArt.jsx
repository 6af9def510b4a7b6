import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { categoryColors, colors } from '../../theme';

const { white } = colors;

// Each subject stands in the middle of a 320 by 200 landscape, so a square crop keeps it whole.
const SUBJECTS = {
  medical: ({ ink, spot, far }) => (
    <G>
      <Rect x={94} y={104} width={132} height={52} rx={4} fill={white} />
      <Rect x={88} y={97} width={144} height={10} rx={5} fill={ink} />
      <Rect x={128} y={62} width={64} height={94} rx={4} fill={white} />
      <Rect x={122} y={55} width={76} height={10} rx={5} fill={ink} />
      <Path
        d="M160 79v24M148 91h24"
        stroke={spot}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path d="M148 156v-24a12 12 0 0 1 24 0v24z" fill={ink} />
      <Path d="M104 118h16v18h-16zM200 118h16v18h-16z" fill={far} />
    </G>
  ),
  education: ({ ink, spot, far }) => (
    <G>
      <Rect x={94} y={100} width={132} height={58} rx={6} fill={ink} />
      <Path
        d="M160 100c-16-11-38-12-58-8v56c20-4 42-3 58 6 16-9 38-10 58-6V92c-20-4-42-3-58 8z"
        fill={white}
      />
      <Path
        d="M160 102v48M114 107q18-2 34 5M114 120q18-2 34 5M114 133q18-2 34 5M206 107q-18-2-34 5M206 120q-18-2-34 5"
        stroke={far}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M160 38l44 17-20 8v13q-24 13-48 0V63l-20-8z" fill={ink} />
      <Path
        d="M160 54l35 5v19"
        stroke={spot}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </G>
  ),
  community: ({ ink, spot, far }) => (
    <G>
      <Path
        d="M198 156v-52l-16-30M198 108l17-34"
        stroke={ink}
        strokeWidth={6}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M156 76q0-15 20-16 6-13 26-12t22 13q18 2 18 15z" fill={ink} />
      <Rect x={98} y={112} width={68} height={44} rx={3} fill={white} />
      <Path
        d="M88 116l44-38 44 38z"
        fill={spot}
        stroke={spot}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M112 156v-20a9 9 0 0 1 18 0v20z" fill={ink} />
      <Path d="M140 128h15v14h-15z" fill={far} />
    </G>
  ),
  religious: ({ ink, spot, far }) => (
    <G>
      <Path d="M96 152V98h30q0-34 34-54 34 20 34 54h30v54z" fill={white} />
      <Path d="M141 152v-46q0-20 19-32 19 12 19 32v46z" fill={ink} />
      <Path
        d="M106 138v-18a7 7 0 0 1 14 0v18zM200 138v-18a7 7 0 0 1 14 0v18z"
        fill={far}
      />
      <Path
        d="M160 100q9 11 7 17a7.300 7.300 0 0 1-14 0q-2-6 7-17z"
        fill={spot}
      />
      <Rect x={155} y={126} width={10} height={26} rx={2} fill={white} />
      <Rect x={88} y={149} width={144} height={9} rx={4.5} fill={ink} />
    </G>
  ),
  emergency: ({ ink, spot }) => (
    <G fill="none">
      <Rect
        x={110}
        y={54}
        width={100}
        height={100}
        rx={26}
        stroke={ink}
        strokeWidth={3.5}
      />
      <Circle cx={160} cy={104} r={41} stroke={white} strokeWidth={26} />
      <Path
        d="M146 65.500a41 41 0 0 1 28 0M198.500 90a41 41 0 0 1 0 28M174 142.500a41 41 0 0 1-28 0M121.500 118a41 41 0 0 1 0-28"
        stroke={spot}
        strokeWidth={27}
      />
    </G>
  ),
};

const CategoryArt = ({ category }) => {
  const palette = categoryColors[category];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={320} height={200} fill={palette.sky} />
      <Circle cx={280} cy={98} r={19} fill={white} opacity={0.8} />
      <Path
        d="M0 132l40-42q6-5 14-5h14q7 0 12 6l40 40q70-26 120-14t80-6v89H0z"
        fill={palette.far}
      />
      <Path d="M0 162q80-14 160-10t160-6v54H0z" fill={palette.near} />
      {SUBJECTS[category](palette)}
    </Svg>
  );
};

export default memo(CategoryArt);
