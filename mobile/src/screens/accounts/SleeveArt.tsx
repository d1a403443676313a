import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  FeGaussianBlur,
  Filter,
  G,
  Image,
  Path,
  Rect,
} from 'react-native-svg';
import canyon from '../../../assets/prints/canyon.webp';
import lake from '../../../assets/prints/lake.webp';
import shore from '../../../assets/prints/shore.webp';
import { space, spring, themes, useTheme } from '../../theme';

/** `tint` stands in for a picture until it has loaded. */
const PRINTS = [
  { picture: canyon, tint: '#A8452A', place: 'translate(25 135) rotate(-13) scale(0.95)' },
  { picture: shore, tint: '#2A98A0', place: 'translate(226 102) rotate(13) scale(0.95)' },
  { picture: lake, tint: '#6F93B8', place: 'translate(111 70) rotate(-1.5) scale(1.08)' },
];

/** With the thumb notch that a real sleeve has. */
const SLEEVE =
  'M48 222H169a30 30 0 0 0 52 0H342a8 8 0 0 1 8 8V344a22 22 0 0 1-22 22H62a22 22 0 0 1-22-22V230a8 8 0 0 1 8-8Z';
const CANVAS = { x: 0, y: 36, width: 390, height: 374 };

const { onPhoto: white, stage: black, accent } = themes.light.colors;

function Layer({ children }: PropsWithChildren): ReactNode {
  const viewBox = Object.values(CANVAS).join(' ');
  return (
    <Svg aria-hidden viewBox={viewBox} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

function Blurred({ id, by, children }: PropsWithChildren<{ id: string; by: number }>): ReactNode {
  return (
    <>
      <Defs>
        <Filter id={id} filterUnits="userSpaceOnUse" {...CANVAS}>
          <FeGaussianBlur stdDeviation={by} />
        </Filter>
      </Defs>
      <G filter={`url(#${id})`}>{children}</G>
    </>
  );
}

function Prints(): ReactNode {
  return PRINTS.map(({ picture, tint, place }) => (
    <G key={place} transform={place}>
      <Rect x={-1} y={-0.5} width={152} height={198} rx={6} fill={black} opacity={0.06} />
      <Rect width={150} height={196} rx={5} fill={white} />
      <Rect x={7} y={7} width={136} height={180} fill={tint} />
      <Image x={7} y={7} width={136} height={180} href={picture} preserveAspectRatio="none" />
    </G>
  ));
}

function Shadow(): ReactNode {
  return (
    <Blurred id="soft" by={11}>
      <G transform="translate(0 10)" fill={black} opacity={0.18}>
        {PRINTS.map(({ place }) => (
          <Rect key={place} transform={place} width={150} height={196} />
        ))}
        <Path d={SLEEVE} />
      </G>
    </Blurred>
  );
}

function Sleeve({ ground }: { ground: string }): ReactNode {
  const isDark = useTheme().scheme === 'dark';
  return (
    <>
      <Defs>
        <ClipPath id="sleeve">
          <Path d={SLEEVE} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#sleeve)">
        <Path d={SLEEVE} fill={ground} />
        <Blurred id="frost" by={7}>
          <Prints />
        </Blurred>
        <Path d={SLEEVE} fill={white} opacity={isDark ? 0.17 : 0.42} />
      </G>
      <Path d={SLEEVE} fill="none" stroke={white} strokeOpacity={isDark ? 0.3 : 0.9} />
      <Circle cx={195} cy={300} r={21} fill={accent} />
      <Rect x={188.5} y={298} width={13} height={11.5} rx={2.5} fill={white} />
      <Path d="M191.5 299v-4a3.5 3.5 0 0 1 7 0v4" fill="none" stroke={white} strokeWidth={1.6} />
    </>
  );
}

/** With React Native's own `Animated`, since a browser shows Welcome before it has Reanimated. */
function useSpringToRest(from: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(from));
  useEffect(() => {
    if (from === 0) return;
    const useNativeDriver = Platform.OS !== 'web';
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) offset.setValue(0);
      else
        Animated.spring(offset, { ...spring, stiffness: 90, toValue: 0, useNativeDriver }).start();
    });
  }, [from, offset]);
  return offset;
}

/** Three prints in a glassine sleeve, on `ground`. It fills its parent, and keeps its proportions. */
export function SleeveArt({ ground, slipsIn }: { ground: string; slipsIn?: boolean }): ReactNode {
  const slipping = { transform: [{ translateY: useSpringToRest(slipsIn ? -space.xxl : 0) }] };
  return (
    <>
      <Layer>
        <Shadow />
      </Layer>
      <Animated.View style={[StyleSheet.absoluteFill, slipping]}>
        <Layer>
          <Prints />
        </Layer>
      </Animated.View>
      <Layer>
        <Sleeve ground={ground} />
      </Layer>
    </>
  );
}
