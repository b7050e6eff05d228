import { applyDecorators, HttpCode } from '@nestjs/common'
import { ApiResponse } from '@nestjs/swagger'
import type * as z from 'zod'

/** Declares a route's answer for OpenAPI: 200 with this schema, or 204 without one. */
export const Gives = (schema?: z.ZodType): MethodDecorator => {
  const status = schema ? 200 : 204
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }))
}
