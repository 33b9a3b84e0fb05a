import type { ColorName } from '@quadlet/core/palette';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { sizes, useColors, useIsDarkTheme } from '../../ui/theme';

// Each shape is drawn upward from the origin, which lies on the ground under its center.

function Windows({ xs, ys, color }: { xs: number[]; ys: number[]; color: ColorName }) {
  const fill = useColors()[color];
  return ys.flatMap((y) =>
    xs.map((x) => (
      <Rect
        key={`${x},${y}`}
        transform={`translate(${x - 6} ${y})`}
        width={12}
        height={17}
        rx={3}
        fill={fill}
      />
    )),
  );
}

function Door({ x = 0, color }: { x?: number; color: ColorName }) {
  return <Path d={`M${x - 9} 0v-20a9 9 0 0 1 18 0V0z`} fill={useColors()[color]} />;
}

function ClockTower() {
  const colors = useColors();
  return (
    <G>
      <Path d="M0-206v-26" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
      <Path d="M1-232l19 6-19 6z" fill={colors.sublet} />
      <Path d="M-27 0v-168h54V0z" fill={colors.surface} />
      <Path d="M-33-166L0-210l33 44z" fill={colors.accent} />
      <Rect transform="translate(-31 -116)" width={62} height={5} rx={2.5} fill={colors.accent} />
      <G fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round">
        <Circle cy={-141} r={14} />
        <Path d="M0-149v8l6 4" />
      </G>
      <Windows xs={[-10, 10]} ys={[-98, -68]} color="accentTint" />
      <Door color="accent" />
    </G>
  );
}

function House({ x }: { x: number }) {
  const colors = useColors();
  return (
    <G transform={`translate(${x})`}>
      <Rect transform="translate(16 -112)" width={11} height={28} rx={2} fill={colors.sublet} />
      <Path d="M-39 0v-78L0-110l39 32V0z" fill={colors.subletTint} />
      <Path
        d="M-44-75L0-111l44 36"
        fill="none"
        stroke={colors.sublet}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Windows xs={[-17, 17]} ys={[-70]} color="sublet" />
      <Windows xs={[17]} ys={[-32]} color="sublet" />
      <Door x={-17} color="sublet" />
    </G>
  );
}

function ApartmentBuilding({ x }: { x: number }) {
  const colors = useColors();
  return (
    <G transform={`translate(${x})`}>
      <Rect transform="translate(-39 -122)" width={78} height={122} fill={colors.rental} />
      <Rect transform="translate(-44 -128)" width={88} height={8} rx={4} fill={colors.rental} />
      <Windows xs={[-22, 0, 22]} ys={[-110, -84, -58]} color="rentalTint" />
      <Door color="rentalTint" />
    </G>
  );
}

function Tree({ x, height }: { x: number; height: number }) {
  const colors = useColors();
  return (
    <G transform={`translate(${x})`} fill={colors.accent}>
      <Rect transform={`translate(-15 ${-height})`} width={30} height={height - 16} rx={15} />
      <Rect transform="translate(-1.5 -20)" width={3} height={20} />
    </G>
  );
}

function HeartPin({ x, y }: { x: number; y: number }) {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 0C-9-9-20-18-20-30a20 20 0 0 1 40 0C20-18 9-9 0 0z" fill={colors.roommate} />
      <Path d="M0-20l-8-8a5.6 5.6 0 0 1 8-8 5.6 5.6 0 0 1 8 8z" fill={colors.roommateTint} />
    </G>
  );
}

function Cloud({ x, y }: { x: number; y: number }) {
  return (
    <Path
      d={`M${x} ${y}a9 9 0 0 1 1-18 15 15 0 0 1 28-3 10.5 10.5 0 0 1 3 21z`}
      fill={useColors().surface}
    />
  );
}

/** Homes around a campus clock tower. Grows to fill the free height of the screen. */
export function WelcomeIllustration() {
  const isDarkTheme = useIsDarkTheme();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -256 360 256"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={104}
          cy={-196}
          r={30}
          fill={isDarkTheme ? colors.warning : colors.warningTint}
        />
        <Cloud x={-152} y={-196} />
        <Cloud x={112} y={-166} />
        <ClockTower />
        <House x={-80} />
        <ApartmentBuilding x={80} />
        <Tree x={-147} height={62} />
        <Tree x={147} height={76} />
        <HeartPin x={-80} y={-124} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: sizes.control * 2.5 } });
