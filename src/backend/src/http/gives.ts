import { applyDecorators, HttpCode } from '@nestjs/common'
import { ApiResponse } from '@nestjs/swagger'
import type * as z from 'zod'

/** OpenAPI's description of a body that is a file. */
export const BYTES = { schema: { type: 'string', format: 'binary' } }

/** Declares a route's answer for OpenAPI: 200 with this schema, or 204 without one. */
export const Gives = (schema?: z.ZodType): MethodDecorator => {
  const status = schema ? 200 : 204
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }))
}
