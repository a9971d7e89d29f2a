import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { DishGlyph } from '../domain/dishGlyph'

interface Props {
  glyph: DishGlyph
  size: number
  color: string
}

const DishIcon = ({ glyph, size, color }: Props) => (
  <MaterialCommunityIcons
    name={glyph}
    size={Math.round(size)}
    color={color}
    aria-hidden
    testID="icon"
  />
)

export default DishIcon
