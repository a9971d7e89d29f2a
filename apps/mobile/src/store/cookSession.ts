import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

export const cookSessionStateSchema = z.object({})

export const cookSessionSlice = createSlice({
  name: 'cookSession',
  initialState: {},
  reducers: {},
})
