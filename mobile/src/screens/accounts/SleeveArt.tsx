import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  FeGaussianBlur,
  Filter,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { themes, useTheme } from '../../theme';

/** The colours of three pictures, which like photographs do not follow the theme. */
const PRINTS = [
  {
    id: 'dawn',
    place: 'translate(33 131) rotate(-12) scale(0.95)',
    sky: ['#F6C79F', '#FCEBD9'],
    far: '#E2B094',
    near: '#B96A4B',
  },
  {
    id: 'moss',
    place: 'translate(221 95) rotate(12) scale(0.95)',
    sky: ['#CBE0CC', '#EEF1E3'],
    far: '#A9BBA5',
    near: '#587A5C',
  },
  {
    id: 'noon',
    place: 'translate(118 79) rotate(-1)',
    sky: ['#B9D4F4', '#EEF1F4'],
    far: '#A2B7D0',
    near: '#5479A8',
  },
];

const SLEEVE =
  'M48 216H342a8 8 0 0 1 8 8V344a22 22 0 0 1-22 22H62a22 22 0 0 1-22-22V224a8 8 0 0 1 8-8Z';
const WHOLE_CANVAS = {
  filterUnits: 'userSpaceOnUse',
  x: 0,
  y: 30,
  width: 390,
  height: 400,
} as const;

const { onPhoto: white, stage: black, accent } = themes.light.colors;

function Prints(): ReactNode {
  return PRINTS.map(({ id, place, far, near }) => (
    <G key={id} transform={place}>
      <Rect x={-1} width={152} height={198} rx={6} fill={black} opacity={0.04} />
      <Rect width={150} height={196} rx={5} fill={white} />
      <Rect x={7} y={7} width={136} height={180} fill={`url(#${id})`} />
      <Circle cx={99} cy={56} r={13.5} fill={white} />
      <Path d="M7 105 37 73 62 100 86 78 143 118V187H7Z" fill={far} />
      <Path d="M7 136 48 100 82 126 113 105 143 124V187H7Z" fill={near} />
    </G>
  ));
}

/** Three prints in a glassine sleeve. It fills its parent, and keeps its proportions. */
export function SleeveArt(): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <Svg
      aria-hidden
      viewBox="0 44 390 366"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {PRINTS.map(({ id, sky: [top, bottom] }) => (
          <LinearGradient key={id} id={id} x1={0} y1={0} x2={0} y2={0.7}>
            <Stop offset={0} stopColor={top} />
            <Stop offset={1} stopColor={bottom} />
          </LinearGradient>
        ))}
        <Filter id="soft" {...WHOLE_CANVAS}>
          <FeGaussianBlur stdDeviation={12} />
        </Filter>
        <Filter id="frost" {...WHOLE_CANVAS}>
          <FeGaussianBlur stdDeviation={7} />
        </Filter>
        <ClipPath id="sleeve">
          <Path d={SLEEVE} />
        </ClipPath>
      </Defs>
      <G filter="url(#soft)" opacity={0.13}>
        <G transform="translate(0 9)" fill={black}>
          {PRINTS.map(({ id, place }) => (
            <Rect key={id} transform={place} width={150} height={196} />
          ))}
          <Path d={SLEEVE} />
        </G>
      </G>
      <Prints />
      <G clipPath="url(#sleeve)">
        <Path d={SLEEVE} fill={colors.page} />
        <G filter="url(#frost)">
          <Prints />
        </G>
        <Path d={SLEEVE} fill={colors.raised} opacity={scheme === 'dark' ? 0.72 : 0.52} />
      </G>
      <Path d={SLEEVE} fill="none" stroke={scheme === 'dark' ? colors.glassRim : white} />
      <Circle cx={195} cy={291} r={21} fill={accent} />
      <Rect x={188.5} y={289} width={13} height={11.5} rx={2.5} fill={white} />
      <Path d="M191.5 290v-4a3.5 3.5 0 0 1 7 0v4" fill="none" stroke={white} strokeWidth={1.6} />
    </Svg>
  );
}
