import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import RecipeSelector from '../../components/recipes/RecipeSelector'
import Row from '../../components/Row'
import Sheet from '../../components/Sheet'
import type { MealFormController } from './useMealForm'

type Props = Pick<MealFormController, 'form' | 'linkRecipe' | 'unlinkRecipe'>

const RecipeRow = ({ form, linkRecipe, unlinkRecipe }: Props) => {
  const { t } = useTranslation()
  const recipe = useWatch({ control: form.control, name: 'recipe' })
  const [isPicking, setIsPicking] = useState(false)

  return (
    <>
      <Row
        title={t('savings.form.recipe')}
        value={recipe?.title ?? t('savings.form.noRecipe')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet
          isTall
          title={t('savings.form.chooseRecipe')}
          onClose={() => setIsPicking(false)}
        >
          <RecipeSelector
            selectedId={recipe?.id}
            header={
              recipe && (
                <Button
                  isCompact
                  variant="secondary"
                  label={t('savings.form.unlinkRecipe')}
                  onPress={() => {
                    setIsPicking(false)
                    unlinkRecipe()
                  }}
                />
              )
            }
            onSelect={({ id }) => {
              setIsPicking(false)
              void linkRecipe(id)
            }}
          />
        </Sheet>
      )}
    </>
  )
}

export default RecipeRow
