import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import DishTile from '../../components/DishTile'
import IconButton from '../../components/IconButton'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import { awaitWrite } from '../../components/toast/awaitWrite'
import type { Recipe } from '../../domain/recipes/recipe'
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight'
import { useServices } from '../../services/ServicesContext'
import { useSetRecipeFavoriteMutation } from '../../store/recipes'
import { SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

interface Props {
  recipe: Recipe
  onShowActions: () => void
  footer: ReactNode
  children: ReactNode
}

const GLYPH_HERO_HEIGHT = 200
const COMPACT_GLYPH_HERO_HEIGHT = 136
const PHOTO_HEIGHT_RATIO = 0.66
const HEADER_HEIGHT = 52

/**
 * The frame of a recipe: its picture, under a header that turns opaque once the
 * picture has scrolled away. Over a photo it is always opaque, to stay legible.
 */
const HeroScreen = ({ recipe, onShowActions, footer, children }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const isCompactHeight = useIsCompactHeight()
  const { haptics } = useServices()
  const [setFavorite] = useSetRecipeFavoriteMutation()
  const [isScrolled, setIsScrolled] = useState(false)

  const { id, title, imageUrl, isFavorite } = recipe
  const glyphHeroHeight = isCompactHeight
    ? COMPACT_GLYPH_HERO_HEIGHT
    : GLYPH_HERO_HEIGHT
  const heroHeight = imageUrl ? width * PHOTO_HEIGHT_RATIO : glyphHeroHeight
  const coveredHeight = imageUrl ? 0 : HEADER_HEIGHT
  const titleOffset = heroHeight - coveredHeight

  const toggleFavorite = (): Promise<unknown> => {
    haptics.play('selection')
    return awaitWrite(setFavorite({ id, isFavorite: !isFavorite }))
  }

  return (
    <Screen
      isScrollable={false}
      footer={footer}
      hasFooterDivider
      contentStyle={{ marginTop: -top }}
      overlay={
        <View
          style={[
            styles.header,
            { paddingTop: top },
            (isScrolled || !!imageUrl) && styles.opaque,
          ]}
        >
          <ScreenHeader
            title={isScrolled ? title : undefined}
            actions={
              <>
                <IconButton
                  icon={isFavorite ? 'heart' : 'heart-outline'}
                  label={t(
                    isFavorite
                      ? 'recipes.detail.removeFavorite'
                      : 'recipes.detail.addFavorite'
                  )}
                  onPress={toggleFavorite}
                />
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('recipes.detail.more')}
                  onPress={onShowActions}
                />
              </>
            }
          />
        </View>
      }
    >
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > titleOffset)
        }
      >
        <DishTile
          title={title}
          imageUrl={imageUrl}
          size={glyphHeroHeight}
          style={[
            styles.hero,
            imageUrl
              ? { height: heroHeight, marginTop: top + HEADER_HEIGHT }
              : { height: heroHeight + top, paddingTop: top },
          ]}
        />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  )
}

export default HeroScreen

const useStyles = createStyleHook((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  opaque: { backgroundColor: colors.background },
  hero: { width: '100%', borderRadius: 0 },
  content: { padding: SPACING.lg, gap: SPACING.md },
}))
