import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

const POT_COLOR = '#F6F4F0'
const COIN_COLOR = '#F5A15F'
const GROUND_COLOR = '#17452F'

/** The app icon: a coin dropping into a pot. It matches assets/mark.svg. */
const Logo = ({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
    <Rect width={100} height={100} rx={23} fill={GROUND_COLOR} />
    <Circle cx={50} cy={33} r={15} fill={COIN_COLOR} />
    <G
      fill="none"
      stroke={GROUND_COLOR}
      strokeWidth={2.4}
      strokeLinecap="round"
    >
      <Circle cx={50} cy={33} r={10.2} />
      <Path d="M50 28.5v9" />
    </G>
    <Rect x={21} y={44} width={58} height={11} rx={5} fill={GROUND_COLOR} />
    <G fill={POT_COLOR}>
      <Rect x={22} y={46.5} width={56} height={6} rx={3} />
      <Path d="M27 55h46v13a13 13 0 0 1-13 13H40a13 13 0 0 1-13-13z" />
      <Rect x={16} y={58} width={68} height={5.5} rx={2.75} />
    </G>
  </Svg>
)

export default Logo
