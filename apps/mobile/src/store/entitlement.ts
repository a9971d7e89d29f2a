import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

export const entitlementStateSchema = z.object({})

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {},
  reducers: {},
})
