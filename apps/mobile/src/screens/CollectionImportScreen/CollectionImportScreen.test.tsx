import { screen } from '@testing-library/react-native'
import { strToU8 } from 'fflate'
import { press } from '../../../test/actions'
import { encodePaprikaCollection } from '../../../test/fixtures/recipeCollections'
import { renderApp } from '../../../test/renderApp'
import { createPickedFile } from '../../../test/testServices'

const chooseFile = async (content, fileFields = {}) => {
  const app = await renderApp()
  const file = content && {
    ...createPickedFile('Export.paprikarecipes', content),
    ...fileFields,
  }
  app.services.filePicker.pickFile.mockResolvedValue(file)
  await app.navigate('CollectionImport')
  await press('Choose a file')
  return file
}

test('lists the imported recipes', async () => {
  await chooseFile(encodePaprikaCollection(['Dal', 'Pho']))
  await screen.findByText('2 recipes imported')
  await press('See recipes')
  expect(await screen.findByText('Pho')).toBeOnTheScreen()
})

test('names an entry that failed', async () => {
  await chooseFile(
    encodePaprikaCollection(['Dal'], { 'Pho.paprikarecipe': strToU8('{') })
  )
  expect(await screen.findByText('Pho')).toBeOnTheScreen()
  expect(screen.getByText('Damaged in the file')).toBeOnTheScreen()
})

test('says why a file of another kind is refused', async () => {
  await chooseFile('%PDF-1.7')
  expect(
    await screen.findByText(/isn't a Paprika or Mela export/)
  ).toBeOnTheScreen()
})

test('deletes its copy of the file', async () => {
  const file = await chooseFile(encodePaprikaCollection(['Dal']))
  await screen.findByText('1 recipe imported')
  expect(file.release).toHaveBeenCalledTimes(1)
})

test('reports the import when its copy of the file cannot be deleted', async () => {
  await chooseFile(encodePaprikaCollection(['Dal']), {
    release: () => {
      throw new Error('File not found')
    },
  })
  expect(await screen.findByText('1 recipe imported')).toBeOnTheScreen()
})

test('stays on the introduction when the picker is cancelled', async () => {
  await chooseFile(null)
  expect(screen.getByText('Bring your recipes along')).toBeOnTheScreen()
})
