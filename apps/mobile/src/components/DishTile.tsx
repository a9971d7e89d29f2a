import { Image } from 'expo-image'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { getDishGlyph } from '../domain/dishGlyph'
import { DISH_HUES } from '../theme/colors'
import { RADII } from '../theme/metrics'
import { useTheme } from '../theme/theme'
import DishIcon from './DishIcon'

interface Props {
  title: string
  size?: number
  imageUrl?: string | null
  style?: StyleProp<ViewStyle>
}

const TINT_ALPHA_HEX = '26'

/** A dish's photo. Without one, or until it loads, a glyph for its title. */
const DishTile = ({ title, size = 40, imageUrl, style }: Props) => {
  const glyph = getDishGlyph(title)
  const color = DISH_HUES[glyph][useTheme().scheme]
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: color + TINT_ALPHA_HEX },
        style,
      ]}
    >
      <DishIcon glyph={glyph} size={size * 0.52} color={color} />
      {!!imageUrl && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

export default DishTile

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
})
